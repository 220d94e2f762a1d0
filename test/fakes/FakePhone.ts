import { fn } from 'jest-mock';
import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../src/services/api/ApiClient';
import { EventSocket } from '../../src/services/api/EventSocket';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeStorage } from './FakeStorage';
import { FakeWebSocket } from './FakeWebSocket';

const API_URL = 'https://api.example.com';

function parseBody(data) {
  if (data?.getAll) {
    return { ...Object.fromEntries(data), files: data.getAll('file') };
  }
  return data && JSON.parse(data);
}

/** A device whose storage, files and keychain outlive each launch of the app. */
export class FakePhone {
  storage = new FakeStorage();
  files = new FakeFileSystem(request => this.sendRequest(request));
  secret = null;
  isOnline = true;
  languageCode = 'en';
  networkListeners = new Set();
  sockets = [];
  interceptors = [];

  imagePicker = {
    takePhoto: fn(async () => this.createPickResult(1)),
    pickPhotos: fn(async () => this.createPickResult(1)),
  };
  documentPicker = { pickSpreadsheet: fn(async () => null) };
  permissions = {
    requestCamera: fn(async () => true),
    openSettings: fn(async () => {}),
  };
  shareSheet = {
    shareFile: fn(async () => {}),
    shareText: fn(async () => {}),
  };
  viewCapture = {
    captureView: fn(async () => this.createTemporaryFile('capture')),
  };
  clipboard = { writeText: fn() };

  constructor(server) {
    this.server = server;
  }

  createTemporaryFile(content) {
    const path = `/temporary/${randomUUID()}`;
    this.files.writeFile(path, content);
    return path;
  }

  createPickResult(photoCount) {
    const photos = Array.from({ length: photoCount }, () => ({
      path: this.createTemporaryFile('jpeg'),
      width: 4000,
      height: 3000,
    }));
    return { status: 'picked', photos };
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  /** Delivers a live event on the newest socket. */
  receiveEvent(type) {
    this.sockets.at(-1).receiveEvent(type);
  }

  /**
   * Passes requests that start with `route`, such as "POST /pieces", to
   * `handler(forward)`. Returns the function that removes the interceptor.
   */
  interceptRequests(route, handler) {
    const interceptor = { route, handler };
    this.interceptors.unshift(interceptor);
    return () => {
      this.interceptors = this.interceptors.filter(
        other => other !== interceptor,
      );
    };
  }

  /** Makes the server answer `route` with one of its own errors. */
  failRequests(route, status = 500, code = 'internal_error') {
    return this.interceptRequests(route, () => ({
      status,
      data: { code, message: code },
    }));
  }

  /** Lets the server commit requests to `route`, and drops its responses. */
  dropResponses(route) {
    return this.interceptRequests(route, async forward => {
      await forward();
      throw new Error('socket hang up');
    });
  }

  /** Lets the server answer `route`, and withholds its responses for now. */
  holdResponses(route) {
    let deliverResponses;
    const delivery = new Promise(resolve => (deliverResponses = resolve));
    const removeInterceptor = this.interceptRequests(route, async forward => {
      const response = await forward();
      await delivery;
      return response;
    });
    return { deliverResponses, removeInterceptor };
  }

  /** Holds requests to `route` until `releaseRequests`; the first resolves `arrival`. */
  holdRequests(route) {
    let releaseRequests;
    let markArrived;
    const released = new Promise(resolve => (releaseRequests = resolve));
    const arrival = new Promise(resolve => (markArrived = resolve));
    this.interceptRequests(route, forward => {
      markArrived();
      return released.then(forward);
    });
    return { arrival, releaseRequests };
  }

  async sendRequest({ method, url, headers, params = {}, data }) {
    if (!this.isOnline) {
      throw new Error('Network Error');
    }
    const request = {
      route: `${method.toUpperCase()} ${url.replace(API_URL, '')}`,
      accessToken: headers.Authorization?.replace('Bearer ', ''),
      query: params,
      body: parseBody(data),
    };
    const forward = () => this.server.handleRequest(request);
    const interceptor = this.interceptors.find(({ route }) =>
      request.route.startsWith(route),
    );
    return interceptor ? interceptor.handler(forward) : forward();
  }

  /** The services of one launch. */
  createServices() {
    const { files } = this;
    const keychain = {
      readSecret: async () => this.secret,
      writeSecret: async secret => (this.secret = secret),
      removeSecret: async () => (this.secret = null),
    };
    const api = new ApiClient(API_URL, { keychain, files }, async config => ({
      ...(await this.sendRequest(config)),
      config,
    }));
    const createWebSocket = () => {
      this.sockets.push(new FakeWebSocket());
      return this.sockets.at(-1);
    };
    return {
      storage: this.storage,
      imagePicker: this.imagePicker,
      documentPicker: this.documentPicker,
      permissions: this.permissions,
      shareSheet: this.shareSheet,
      viewCapture: this.viewCapture,
      clipboard: this.clipboard,
      files,
      keychain,
      api,
      eventSocket: new EventSocket(api, createWebSocket),
      locale: {
        getLanguageCode: () => this.languageCode,
        getCurrencyCode: () => 'EUR',
      },
      network: {
        subscribe: listener => {
          this.networkListeners.add(listener);
          return () => this.networkListeners.delete(listener);
        },
      },
    };
  }
}
