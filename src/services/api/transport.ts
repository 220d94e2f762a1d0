import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { zErrorBody } from '../../types/api';
import { ApiError, ConnectionError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest<Body> extends AxiosRequestConfig {
  /** Validates the response body. Without it, the response must be a 204. */
  schema?: z.ZodType<Body>;
}

export type SendRequest = <Body = void>(
  request: ApiRequest<Body>,
) => Promise<Body>;

/** The returned function rejects only with ApiError or ConnectionError. */
export function createTransport(
  apiUrl: string,
  adapter?: AxiosAdapter,
): SendRequest {
  const http = axios.create({
    adapter,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest<Body>({
    schema,
    ...config
  }: ApiRequest<Body>) {
    const { status, data } = await http
      .request<unknown>(config)
      .catch((error: Error) => {
        throw new ConnectionError(`${config.url}: ${error.message}`);
      });
    if (status >= 400) {
      const errorBody = zErrorBody.safeParse(data);
      if (errorBody.success) {
        throw new ApiError(status, errorBody.data);
      }
    } else if (schema) {
      const body = schema.safeParse(data);
      if (body.success) {
        return body.data;
      }
    } else if (status === 204) {
      return undefined as Body;
    }
    throw new ConnectionError(
      `${config.url}: the response with status ${status} does not match the API schema`,
    );
  };
}
