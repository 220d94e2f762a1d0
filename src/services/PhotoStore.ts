import { v4 as createUuid } from 'uuid';
import type { DisplayPhoto, PhotoScope, Rendition } from '../types/piece';
import { downloadPhoto } from './api/photos';
import type { Services } from './createServices';
import type { FileSystem, PickedPhoto, ProgressListener } from './types';

export const MAX_CACHE_BYTE_COUNT = 400 * 1024 * 1024;

// iOS takes a local image without an extension for a bundled PNG.
const EXTENSION = '.jpg';
const RENDITIONS_BY_SIZE: Rendition[] = ['full', 'medium', 'thumb'];

/**
 * One user's photo files. Unsent photos and the thumbnails of own pieces are
 * documents, which nothing evicts. All other files are a bounded cache.
 */
export class PhotoStore {
  /** Erased with the user's data; other temporary files may go below it. */
  readonly cacheDirectory: string;
  private readonly documentDirectory: string;
  private readonly files: FileSystem;

  constructor(
    private readonly services: Pick<Services, 'api' | 'files'>,
    private readonly userId: string,
  ) {
    this.files = services.files;
    this.cacheDirectory = `${this.files.cacheDirectory}/users/${userId}`;
    this.documentDirectory = `${this.files.documentDirectory}/users/${userId}`;
  }

  getUnsentPath(photoId: string) {
    return `${this.documentDirectory}/unsent/${photoId}${EXTENSION}`;
  }

  async importPhoto({
    path,
    width,
    height,
  }: PickedPhoto): Promise<DisplayPhoto> {
    const id = createUuid();
    await this.files.moveFile(path, this.getUnsentPath(id));
    return { id, width, height, crop: null, isUnsent: true };
  }

  /** Returns the path of a local copy, which it downloads when there is none. */
  async fetchPhoto(
    photo: DisplayPhoto,
    rendition: Rendition,
    scope: PhotoScope,
    onProgress?: ProgressListener,
  ) {
    const unsentPath = this.getUnsentPath(photo.id);
    if (photo.isUnsent && (await this.files.exists(unsentPath))) {
      return unsentPath;
    }
    const { api } = this.services;
    const path = this.getRenditionPath(photo.id, rendition, scope);
    if (!(await this.files.exists(path))) {
      await downloadPhoto(api, photo.id, rendition, path, onProgress);
      const hasSignedOut = api.tokens.getCredentials()?.userId !== this.userId;
      if (hasSignedOut) {
        await this.files.removePath(path);
        throw new Error(`User ${this.userId} signed out during the download`);
      }
    }
    return path;
  }

  /** Keeps an uploaded photo as its cached full rendition. */
  moveUploadToCache(photoId: string, scope: PhotoScope) {
    return this.files.moveFile(
      this.getUnsentPath(photoId),
      this.getRenditionPath(photoId, 'full', scope),
    );
  }

  /**
   * Makes an unsent photo from the best local copy of an own photo that the
   * server no longer has. Resolves with null when there is no copy.
   */
  async recoverPhoto(photo: DisplayPhoto): Promise<DisplayPhoto | null> {
    for (const rendition of RENDITIONS_BY_SIZE) {
      const path = this.getRenditionPath(photo.id, rendition, 'own');
      if (await this.files.exists(path)) {
        await this.files.copyFile(path, this.getUnsentPath(photo.id));
        return { ...photo, crop: null, isUnsent: true };
      }
    }
    return null;
  }

  async listPhotoIds(directory: 'unsent' | 'thumbnails') {
    const entries = await this.files.listFiles(
      `${this.documentDirectory}/${directory}`,
    );
    return entries
      .filter(entry => entry.name.endsWith(EXTENSION))
      .map(entry => entry.name.replace(EXTENSION, ''));
  }

  removeUnsentPhoto(photoId: string) {
    return this.files.removePath(this.getUnsentPath(photoId));
  }

  async removeOwnRenditions(photoId: string) {
    for (const rendition of RENDITIONS_BY_SIZE) {
      await this.files.removePath(
        this.getRenditionPath(photoId, rendition, 'own'),
      );
    }
  }

  /** Erases the cached photos of every shared collection but `ownerIds`. */
  async retainSharedPhotos(ownerIds: string[]) {
    for (const { name, path } of await this.listCachedFiles()) {
      if (
        name.startsWith('shared-') &&
        !ownerIds.some(ownerId => name.startsWith(`shared-${ownerId}`))
      ) {
        await this.files.removePath(path);
      }
    }
  }

  /** Evicts the oldest cached files beyond MAX_CACHE_BYTE_COUNT. */
  async trimCache() {
    const entries = await this.listCachedFiles();
    entries.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
    let totalByteCount = 0;
    for (const entry of entries) {
      totalByteCount += entry.byteCount;
      if (totalByteCount > MAX_CACHE_BYTE_COUNT) {
        await this.files.removePath(entry.path);
      }
    }
  }

  async eraseDownloadedPhotos() {
    await this.files.removePath(this.cacheDirectory);
    await this.files.removePath(`${this.documentDirectory}/thumbnails`);
  }

  async eraseAllPhotos() {
    await this.files.removePath(this.cacheDirectory);
    await this.files.removePath(this.documentDirectory);
  }

  private listCachedFiles() {
    return this.files.listFiles(`${this.cacheDirectory}/photos`);
  }

  private getRenditionPath(
    photoId: string,
    rendition: Rendition,
    scope: PhotoScope,
  ) {
    return scope === 'own' && rendition === 'thumb'
      ? `${this.documentDirectory}/thumbnails/${photoId}${EXTENSION}`
      : `${this.cacheDirectory}/photos/${scope}_${photoId}_${rendition}${EXTENSION}`;
  }
}
