import { z } from 'zod';
import { type Session, zSession } from '../../types/api';
import { parseJson } from '../../utils/json';
import type { Keychain, Unsubscribe } from '../types';
import { ApiError, ConnectionError } from './errors';
import type { SendRequest } from './transport';

const credentialsSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

type Credentials = z.infer<typeof credentialsSchema>;

function isUnauthorized(error: unknown) {
  return error instanceof ApiError && error.status === 401;
}

/** Keeps the session's tokens in the keychain and refreshes them. */
export class TokenManager {
  private credentials: Credentials | null = null;
  private activeRefresh: Promise<void> | null = null;
  private readonly expiryListeners = new Set<() => void>();

  constructor(
    private readonly keychain: Keychain,
    private readonly sendRequest: SendRequest,
  ) {}

  getCredentials() {
    return this.credentials;
  }

  async loadCredentials() {
    this.credentials = parseJson(
      await this.keychain.readSecret(),
      credentialsSchema,
    );
    return this.credentials;
  }

  async saveSession({ user, accessToken, refreshToken }: Session) {
    this.credentials = { userId: user.id, accessToken, refreshToken };
    await this.keychain.writeSecret(JSON.stringify(this.credentials));
  }

  async clearCredentials() {
    this.credentials = null;
    await this.keychain.removeSecret();
  }

  /** Calls `listener` when the server refuses the refresh token. */
  subscribeToExpiry(listener: () => void): Unsubscribe {
    this.expiryListeners.add(listener);
    return () => this.expiryListeners.delete(listener);
  }

  /** Calls `send` with the access token, and once more after a refresh on 401. */
  async runAuthorized<Result>(send: (accessToken: string) => Promise<Result>) {
    const { userId, accessToken } = this.requireCredentials();
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    if (this.requireCredentials(userId).accessToken === accessToken) {
      this.activeRefresh ??= this.refreshSession().finally(() => {
        this.activeRefresh = null;
      });
      await this.activeRefresh;
    }
    return send(this.requireCredentials(userId).accessToken);
  }

  private async refreshSession() {
    const { userId, refreshToken } = this.requireCredentials();
    try {
      const session = await this.sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
        schema: zSession,
      });
      this.requireCredentials(userId);
      await this.saveSession(session);
    } catch (error) {
      if (
        isUnauthorized(error) &&
        this.credentials?.refreshToken === refreshToken
      ) {
        this.expiryListeners.forEach(listener => listener());
      }
      throw error;
    }
  }

  /** A request that one account started never continues under another. */
  private requireCredentials(userId = this.credentials?.userId) {
    if (!this.credentials || this.credentials.userId !== userId) {
      throw new ConnectionError('The session that sent the request has ended');
    }
    return this.credentials;
  }
}
