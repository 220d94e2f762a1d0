import {
  type DisplayPhoto,
  type LocalPiece,
  type PieceFields,
  pieceFieldsSchema,
} from '../types/piece';
import type { PieceEdit, PiecePatch, QueueEntry } from '../types/sync';

const FIELD_NAMES = pieceFieldsSchema.keyof().options;

export function createBlankFields(currency: string): PieceFields {
  return {
    type: 'coin',
    denomination: null,
    country: null,
    countryCode: null,
    year: null,
    condition: null,
    title: null,
    yearLabel: null,
    gradeLabel: null,
    mintMark: null,
    catalogReference: null,
    composition: null,
    quantity: 1,
    notes: null,
    pricePaid: null,
    sellingPrice: null,
    currency,
    acquiredFrom: null,
    acquiredAt: null,
    storageLocation: null,
    serialNumber: null,
    aiStatus: 'none',
  };
}

export function buildLocalPiece(
  id: string,
  fields: PieceFields,
  createdAt: string,
): LocalPiece {
  return {
    ...fields,
    id,
    photos: [],
    analysisSuggestion: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** The fields of `after` that differ from `before`. */
export function diffFields(
  before: PieceFields,
  after: PieceFields,
): PiecePatch {
  return Object.fromEntries(
    FIELD_NAMES.filter(name => before[name] !== after[name]).map(name => [
      name,
      after[name],
    ]),
  );
}

function hasPhoto(photos: DisplayPhoto[], photoId: string) {
  return photos.some(photo => photo.id === photoId);
}

/** The photos of `photos` that `excluded` lacks. */
export function subtractPhotos(
  photos: DisplayPhoto[],
  excluded: DisplayPhoto[],
) {
  return photos.filter(photo => !hasPhoto(excluded, photo.id));
}

/** The edits that turn `before` into `after`. Removals come first to free slots. */
export function diffPhotos(before: DisplayPhoto[], after: DisplayPhoto[]) {
  const removed = subtractPhotos(before, after);
  const added = subtractPhotos(after, before);
  const edits: PieceEdit[] = [
    ...removed.map(({ id }) => ({ kind: 'removePhoto' as const, photoId: id })),
    ...added.map(photo => ({ kind: 'addPhoto' as const, photo })),
  ];
  const arrivalOrder = [...subtractPhotos(before, removed), ...added];
  if (after.some((photo, index) => photo.id !== arrivalOrder[index]?.id)) {
    edits.push({
      kind: 'update',
      patch: { photoIds: after.map(photo => photo.id) },
    });
  }
  return edits;
}

/** Unlisted photos go last, as on the server. */
function reorderPhotos(photos: DisplayPhoto[], photoIds: string[]) {
  const listed = photoIds.flatMap(id =>
    photos.filter(photo => photo.id === id),
  );
  return [...listed, ...subtractPhotos(photos, listed)];
}

function applyEdit(piece: LocalPiece, edit: PieceEdit): LocalPiece | undefined {
  switch (edit.kind) {
    case 'create':
      return piece;
    case 'update': {
      const { photoIds = [], ...fields } = edit.patch;
      return {
        ...piece,
        ...fields,
        photos: reorderPhotos(piece.photos, photoIds),
      };
    }
    case 'addPhoto':
      return {
        ...piece,
        photos: [
          ...piece.photos,
          ...subtractPhotos([edit.photo], piece.photos),
        ],
      };
    case 'removePhoto':
      return {
        ...piece,
        photos: piece.photos.filter(photo => photo.id !== edit.photoId),
      };
    case 'delete':
      return undefined;
  }
}

/** `piece` after `entry`. Undefined stands for a piece that does not exist. */
export function applyQueueEntry(
  piece: LocalPiece | undefined,
  { pieceId, updatedAt, edit }: QueueEntry,
): LocalPiece | undefined {
  const base =
    !piece && edit.kind === 'create'
      ? buildLocalPiece(pieceId, edit.fields, edit.createdAt ?? updatedAt)
      : piece;
  const edited = base && applyEdit(base, edit);
  if (!edited) {
    return undefined;
  }
  const isEntryNewer = Date.parse(updatedAt) > Date.parse(edited.updatedAt);
  return {
    ...edited,
    updatedAt: isEntryNewer ? updatedAt : edited.updatedAt,
    syncState: 'pending',
  };
}

export function listQueuedPhotos(entries: QueueEntry[]) {
  return entries.flatMap(({ edit }) =>
    edit.kind === 'addPhoto' ? edit.photo : [],
  );
}
