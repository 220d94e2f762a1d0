import { v4 as createUuid } from 'uuid';
import type { ShopItem } from '../types/api';
import { type DisplayPhoto, MAX_PHOTO_COUNT } from '../types/piece';
import type { ShopItemFormOutput } from '../utils/shopItemForm';
import type { ApiClient } from './api/ApiClient';
import { ignoreNotFound } from './api/errors';
import { deletePhoto, uploadPhoto } from './api/photos';
import { createShopItem, fetchShopItem, updateShopItem } from './api/shop';
import type { PhotoStore } from './PhotoStore';

/** The stock changed on the server while the seller was editing it. */
export class StockConflictError extends Error {
  constructor(readonly currentStock: number) {
    super(`stock changed to ${currentStock} on the server`);
  }
}

type ItemFields = Omit<ShopItemFormOutput, 'photos'>;

/** Receives the index of the photo being uploaded, and null after the last. */
type UploadListener = (photoIndex: number | null) => void;

/**
 * Saves the item of one editor, which takes several requests. Each step is
 * idempotent, so after any failure `saveItem` can be called again, also with
 * other values.
 */
export class ShopItemWriter {
  private readonly itemId: string;
  /** A photo that another device added is not in this set, so it is kept. */
  private readonly knownPhotoIds: Set<string>;
  /** The server's stock as the seller last saw it. */
  private knownStock: number | undefined;
  /** Grows across attempts, since a failed one may have stored its values. */
  private readonly editedNames = new Set<string>();

  /** `original` is null for a new item. */
  constructor(
    private readonly api: ApiClient,
    private readonly photoStore: PhotoStore,
    private readonly original: ShopItem | null,
  ) {
    this.itemId = original?.id ?? createUuid();
    this.knownPhotoIds = new Set(original?.photos.map(photo => photo.id));
    this.knownStock = original?.stock;
  }

  async saveItem(
    { photos, ...fields }: ShopItemFormOutput,
    onUpload: UploadListener,
  ) {
    const storedItem = this.original
      ? await fetchShopItem(this.api, this.itemId)
      : await this.createArchivedItem(fields);
    await this.savePhotos(storedItem.photos, photos, onUpload);
    const { stock, ...patch } = this.pickEditedFields(fields);
    const savedItem = await updateShopItem(this.api, this.itemId, {
      ...patch,
      ...(stock !== undefined && (await this.buildStockPatch(stock))),
      status: this.original ? undefined : 'active',
      photoIds: photos.map(photo => photo.id),
    });
    await this.cacheUploads(photos);
    return savedItem;
  }

  /** A new item is archived, and so hidden from buyers, until it is complete. */
  private async createArchivedItem(fields: ItemFields) {
    const item = await createShopItem(this.api, {
      ...fields,
      id: this.itemId,
      status: 'archived',
    });
    // It is active when only the last response of an earlier save was lost.
    if (item.status === 'archived') {
      this.knownStock = item.stock;
    }
    return item;
  }

  /** Uploads before it deletes, unless MAX_PHOTO_COUNT leaves no free slot. */
  private async savePhotos(
    storedPhotos: DisplayPhoto[],
    photos: DisplayPhoto[],
    onUpload: UploadListener,
  ) {
    photos.forEach(photo => this.knownPhotoIds.add(photo.id));
    const storedIds = new Set(storedPhotos.map(photo => photo.id));
    const removedIds = [...storedIds].filter(
      id =>
        this.knownPhotoIds.has(id) && !photos.some(photo => photo.id === id),
    );
    const deletePhotos = async (photoIds: string[]) => {
      for (const photoId of photoIds) {
        await deletePhoto(this.api, photoId).catch(ignoreNotFound);
        storedIds.delete(photoId);
      }
    };

    for (const [index, { id, isUnsent }] of photos.entries()) {
      if (isUnsent && !storedIds.has(id)) {
        onUpload(index);
        if (storedIds.size === MAX_PHOTO_COUNT) {
          await deletePhotos(removedIds.splice(0, 1));
        }
        const path = this.photoStore.getUnsentPath(id);
        await uploadPhoto(this.api, { id, shopItemId: this.itemId }, path);
        storedIds.add(id);
      }
    }
    onUpload(null);
    await deletePhotos(removedIds);
  }

  private pickEditedFields(fields: ItemFields): Partial<ItemFields> {
    const entries = Object.entries(fields);
    for (const [name, value] of entries) {
      if (value !== this.original?.[name as keyof ItemFields]) {
        this.editedNames.add(name);
      }
    }
    return Object.fromEntries(
      entries.filter(([name]) => this.editedNames.has(name)),
    );
  }

  /**
   * A new `stock` would overwrite the reservations made since the seller saw
   * `knownStock`. `expectedStock` covers those made after this check.
   */
  private async buildStockPatch(stock: number) {
    const { stock: currentStock } = await fetchShopItem(this.api, this.itemId);
    if (currentStock === stock) {
      return {};
    }
    if (currentStock !== this.knownStock) {
      this.knownStock = currentStock;
      throw new StockConflictError(currentStock);
    }
    return { stock, expectedStock: currentStock };
  }

  private async cacheUploads(photos: DisplayPhoto[]) {
    for (const { id } of photos.filter(photo => photo.isUnsent)) {
      // A file that cannot be moved is downloaded when it is needed.
      await this.photoStore.moveUploadToCache(id, 'shop').catch(() => {});
    }
  }
}
