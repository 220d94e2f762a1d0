import {
  type ChangePasswordRequest,
  type ConfirmPasswordResetRequest,
  type LogInRequest,
  type SignUpRequest,
  type UpdateAccountRequest,
  zSession,
  zUser,
} from '../../types/api';
import type { ApiClient } from './ApiClient';

export function createAccount(api: ApiClient, data: SignUpRequest) {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/signup',
    data,
    schema: zSession,
  });
}

export function createSession(api: ApiClient, data: LogInRequest) {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/login',
    data,
    schema: zSession,
  });
}

export function revokeSession(api: ApiClient, refreshToken: string) {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/logout',
    data: { refreshToken },
  });
}

export function requestPasswordReset(api: ApiClient, email: string) {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/reset',
    data: { email },
  });
}

export function confirmPasswordReset(
  api: ApiClient,
  data: ConfirmPasswordResetRequest,
) {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/reset/confirm',
    data,
  });
}

export function fetchAccount(api: ApiClient) {
  return api.sendRequest({ url: '/account', schema: zUser });
}

export function updateAccount(api: ApiClient, data: UpdateAccountRequest) {
  return api.sendRequest({
    method: 'PATCH',
    url: '/account',
    data,
    schema: zUser,
  });
}

export function changePassword(api: ApiClient, data: ChangePasswordRequest) {
  return api.sendRequest({ method: 'POST', url: '/account/password', data });
}

export function deleteAccount(api: ApiClient) {
  return api.sendRequest({ method: 'DELETE', url: '/account' });
}
