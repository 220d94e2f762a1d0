import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { seedDemoPieces } from '../../dev/demo/seedDemoData';
import { DEMO_PHOTO_DIRECTORY } from '../../dev/stack/paths';
import { grantSeller } from '../../dev/stack/server';
import type { Order, Photo, Piece, Session } from '../../src/types/api';
import { getStack } from './stack';

export const PHOTOS = {
  banknote: path.join(
    DEMO_PHOTO_DIRECTORY,
    'banknote-spain-100-pesetas-1965-obverse.jpg',
  ),
  coinObverse: path.join(
    DEMO_PHOTO_DIRECTORY,
    'coin-spain-5-pesetas-1975-obverse.jpg',
  ),
  coinReverse: path.join(
    DEMO_PHOTO_DIRECTORY,
    'coin-spain-5-pesetas-1975-reverse.jpg',
  ),
  mexicanCoin: path.join(
    DEMO_PHOTO_DIRECTORY,
    'coin-mexico-1-peso-1962-obverse.jpg',
  ),
};

/** A new user, with direct API access to arrange a test and check its result. */
export class Account {
  id = '';
  email = `${randomUUID().slice(0, 8)}@example.com`;
  password = randomUUID();
  accessToken = '';

  static async create({ displayName = 'Lucía', language = 'en' } = {}) {
    const account = new Account();
    const { email, password } = account;
    const session: Session = await account.fetchJson('POST', '/auth/signup', {
      email,
      password,
      displayName,
      language,
    });
    account.id = session.user.id;
    account.accessToken = session.accessToken;
    return account;
  }

  sendRequest(method: string, url: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(getStack().apiUrl + url, {
      method,
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Throws unless the response is a success. */
  async fetchJson(method: string, url: string, body?: object) {
    const response = await this.sendRequest(method, url, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  async addPiece(fields = {}, photoPaths: string[] = []): Promise<Piece> {
    const id = randomUUID();
    await this.fetchJson('POST', '/pieces', {
      id,
      type: 'coin',
      currency: 'EUR',
      updatedAt: new Date().toISOString(),
      ...fields,
    });
    for (const photoPath of photoPaths) {
      await this.uploadPhoto({ pieceId: id }, photoPath);
    }
    return this.fetchJson('GET', `/pieces/${id}`);
  }

  async uploadPhoto(
    parent: Record<string, string>,
    photoPath: string,
  ): Promise<Photo> {
    const form = new FormData();
    form.append('id', randomUUID());
    for (const [name, value] of Object.entries(parent)) {
      form.append(name, value);
    }
    form.append('file', new Blob([await readFile(photoPath)]), 'photo.jpg');
    return this.fetchJson('POST', '/photos', form);
  }

  addDemoPieces() {
    return seedDemoPieces({
      apiUrl: getStack().apiUrl,
      accessToken: this.accessToken,
    });
  }

  async listPieces(): Promise<Piece[]> {
    return (await this.fetchJson('GET', '/pieces')).pieces;
  }

  async listOrders(): Promise<Order[]> {
    return (await this.fetchJson('GET', '/orders')).orders;
  }

  grantSeller() {
    return grantSeller(getStack().databaseUrl, this.email);
  }
}
