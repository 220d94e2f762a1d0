import { type ServerEvent, zServerEvent } from '../../types/api';
import { getBackoffMs } from '../../utils/backoff';
import { parseJson } from '../../utils/json';
import type { Unsubscribe } from '../types';
import { fetchAccount } from './account';
import type { ApiClient } from './ApiClient';

/** The server sends a heartbeat every 25 s. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

export type ServerEventType = ServerEvent['type'];
type Listener = (eventType: ServerEventType) => void;

/**
 * The live events of the signed-in user. Each connection starts with `ready`,
 * after which listeners fetch what they missed while it was down.
 */
export class EventSocket {
  private readonly listeners = new Set<Listener>();
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** Changes on each disconnection, which cancels a connection attempt. */
  private generation = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly createWebSocket = (url: string) => new WebSocket(url),
  ) {}

  subscribe(listener: Listener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Replaces any current connection, and reconnects until `closeConnection`. */
  async openConnection() {
    this.closeConnection();
    const { generation } = this;
    // Any authorised request refreshes an expired access token.
    const isAuthorized = await fetchAccount(this.api).then(
      () => true,
      () => false,
    );
    if (generation !== this.generation) {
      return;
    }
    if (isAuthorized) {
      this.openSocket();
    } else {
      this.handleFailure();
    }
  }

  closeConnection() {
    this.generation += 1;
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onclose = null;
      this.socket.onmessage = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private openSocket() {
    const socket = this.createWebSocket(
      `${this.api.apiUrl.replace(/^http/, 'ws')}/events`,
    );
    this.socket = socket;
    this.scheduleReconnect(HEARTBEAT_TIMEOUT_MS);
    socket.onopen = () => {
      const accessToken = this.api.tokens.getCredentials()?.accessToken;
      socket.send(JSON.stringify({ accessToken }));
    };
    socket.onmessage = message => this.handleMessage(String(message.data));
    socket.onclose = () => this.handleFailure();
  }

  private handleMessage(text: string) {
    this.failureCount = 0;
    this.scheduleReconnect(HEARTBEAT_TIMEOUT_MS);
    const event = parseJson(text, zServerEvent);
    if (event) {
      this.listeners.forEach(listener => listener(event.type));
    }
  }

  private handleFailure() {
    this.failureCount += 1;
    this.scheduleReconnect(getBackoffMs(this.failureCount));
  }

  private scheduleReconnect(delayMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.openConnection(), delayMs);
  }
}
