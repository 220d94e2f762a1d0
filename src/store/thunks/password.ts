import * as accountApi from '../../services/api/account';
import type {
  ChangePasswordRequest,
  ConfirmPasswordResetRequest,
} from '../../types/api';
import type { AppThunk } from '../types';
import { signIn } from './session';

export function requestPasswordReset(email: string): AppThunk {
  return (_dispatch, _getState, { api }) =>
    accountApi.requestPasswordReset(api, email);
}

/** Sets the new password and signs in with it. */
export function resetPassword(request: ConfirmPasswordResetRequest): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await accountApi.confirmPasswordReset(api, request);
    await dispatch(
      signIn({ email: request.email, password: request.password }),
    );
  };
}

export function changePassword(request: ChangePasswordRequest): AppThunk {
  return (_dispatch, _getState, { api }) =>
    accountApi.changePassword(api, request);
}
