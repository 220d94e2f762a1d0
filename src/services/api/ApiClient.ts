import type { AxiosAdapter } from 'axios';
import type { z } from 'zod';
import type { ErrorCode } from '../../types/api';
import type {
  DeviceServices,
  FileSystem,
  LocalFile,
  ProgressListener,
} from '../types';
import { ApiError, ConnectionError } from './errors';
import { TokenManager } from './TokenManager';
import {
  type ApiRequest,
  createTransport,
  REQUEST_TIMEOUT_MS,
  type SendRequest,
} from './transport';

interface UploadRequest<Body> {
  url: string;
  fields: Record<string, string>;
  /** Each becomes a multipart part named `file`. */
  files: LocalFile[];
  schema: z.ZodType<Body>;
  onProgress?: ProgressListener;
  /** The longest time without progress, the wait for the response included. */
  idleTimeoutMs?: number;
}

/** A download reports only its status, not the error body. */
const DOWNLOAD_ERROR_CODES: Record<number, ErrorCode> = {
  401: 'unauthorized',
  404: 'not_found',
  500: 'internal_error',
};

export class ApiClient {
  readonly tokens: TokenManager;
  readonly sendPublicRequest: SendRequest;
  private readonly files: FileSystem;

  constructor(
    readonly apiUrl: string,
    { keychain, files }: Pick<DeviceServices, 'keychain' | 'files'>,
    adapter?: AxiosAdapter,
  ) {
    this.files = files;
    this.sendPublicRequest = createTransport(apiUrl, adapter);
    this.tokens = new TokenManager(keychain, this.sendPublicRequest);
  }

  sendRequest<Body = void>(request: ApiRequest<Body>) {
    return this.tokens.runAuthorized(accessToken =>
      this.sendPublicRequest({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
      }),
    );
  }

  async uploadFiles<Body>({
    url,
    fields,
    files,
    schema,
    onProgress,
    idleTimeoutMs = REQUEST_TIMEOUT_MS,
  }: UploadRequest<Body>) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      form.append(name, value);
    }
    for (const file of files) {
      await this.files.appendToForm(form, 'file', file);
    }

    // On Android `timeout` bounds the whole call, which a slow upload exceeds.
    const controller = new AbortController();
    const startIdleTimer = () =>
      setTimeout(() => controller.abort(), idleTimeoutMs);
    let idleTimer = startIdleTimer();
    try {
      return await this.sendRequest({
        method: 'POST',
        url,
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        schema,
        signal: controller.signal,
        timeout: 0,
        onUploadProgress: event => {
          clearTimeout(idleTimer);
          idleTimer = startIdleTimer();
          onProgress?.(event.progress ?? 0);
        },
      });
    } finally {
      clearTimeout(idleTimer);
    }
  }

  downloadFile(url: string, path: string, onProgress?: ProgressListener) {
    return this.tokens.runAuthorized(async accessToken => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const status = await this.files
        .downloadFile({ url: this.apiUrl + url, headers, path, onProgress })
        .catch((error: Error) => {
          throw new ConnectionError(`${url}: ${error.message}`);
        });
      const message = `${url}: the download ended with status ${status}`;
      const code = DOWNLOAD_ERROR_CODES[status];
      if (code) {
        throw new ApiError(status, { code, message });
      }
      if (status !== 200) {
        throw new ConnectionError(message);
      }
    });
  }
}
