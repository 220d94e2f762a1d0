import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import axios, { type AxiosInstance } from 'axios';
import { v5 as createUuidV5 } from 'uuid';

import type {
  ErrorCode,
  Language,
  LogInRequest,
  Session,
  SignUpRequest,
  User,
} from '../../src/types/api';
import { DEMO_PHOTO_DIRECTORY } from '../stack/paths';
import type { DemoLogin } from './logins';

export type DemoAccount = { user: User; http: AxiosInstance };

/** Resolves with null when `request` fails with one of `expectedCodes`. */
export async function ignoreErrorCodes<Result>(
  expectedCodes: ErrorCode[],
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (
      axios.isAxiosError(error) &&
      expectedCodes.includes(error.response?.data.code)
    ) {
      return null;
    }
    throw error;
  }
}

export async function loadAccount(
  apiUrl: string,
  accessToken: string,
): Promise<DemoAccount> {
  const http = axios.create({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
    proxy: false,
  });
  const { data: user } = await http.get<User>('/account');
  return { user, http };
}

/** Signs in or up. Resolves with null when the password has been changed. */
export async function openAccount(
  apiUrl: string,
  { displayName, email, password }: DemoLogin,
  language: Language,
): Promise<DemoAccount | null> {
  const http = axios.create({ baseURL: apiUrl, proxy: false });
  const credentials: LogInRequest = { email, password };
  const newAccount: SignUpRequest = { ...credentials, displayName, language };
  const response =
    (await ignoreErrorCodes(
      ['invalid_credentials'],
      http.post<Session>('/auth/login', credentials),
    )) ??
    (await ignoreErrorCodes(
      ['email_taken'],
      http.post<Session>('/auth/signup', newAccount),
    ));
  return response && loadAccount(apiUrl, response.data.accessToken);
}

/** Returns the same id on every run, so that the server detects a replay. */
export function deriveId(account: DemoAccount, name: string): string {
  return createUuidV5(name, account.user.id);
}

/** Uploads, in alphabetical order, each photo whose file name starts with `name`. */
export async function uploadPhotos(
  account: DemoAccount,
  name: string,
  parentField: 'pieceId' | 'shopItemId',
): Promise<void> {
  const fileNames = (await readdir(DEMO_PHOTO_DIRECTORY))
    .filter(fileName => fileName.startsWith(name))
    .sort();
  for (const fileName of fileNames) {
    const bytes = await readFile(path.join(DEMO_PHOTO_DIRECTORY, fileName));
    const form = new FormData();
    form.append('id', deriveId(account, fileName));
    form.append(parentField, deriveId(account, name));
    form.append('file', new File([bytes], fileName, { type: 'image/jpeg' }));
    await account.http.post('/photos', form);
  }
}
