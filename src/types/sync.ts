import { z } from 'zod';
import { zErrorCode } from './api';
import {
  displayPhotoSchema,
  localPieceSchema,
  pieceFieldsSchema,
} from './piece';

const piecePatchSchema = pieceFieldsSchema
  .extend({ photoIds: z.array(z.string()), analysisSuggestion: z.null() })
  .partial();

export type PiecePatch = z.infer<typeof piecePatchSchema>;

const pieceEditSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('create'),
    fields: pieceFieldsSchema,
    createdAt: z.string().optional(),
  }),
  z.object({ kind: z.literal('update'), patch: piecePatchSchema }),
  z.object({ kind: z.literal('delete') }),
  z.object({ kind: z.literal('addPhoto'), photo: displayPhotoSchema }),
  z.object({ kind: z.literal('removePhoto'), photoId: z.string() }),
]);

export type PieceEdit = z.infer<typeof pieceEditSchema>;

export const queueEntrySchema = z.object({
  id: z.string(),
  pieceId: z.string(),
  /** The entries of one piece are sent in ascending order of `sequence`. */
  sequence: z.number(),
  updatedAt: z.iso.datetime({ offset: true }),
  edit: pieceEditSchema,
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const rejectionSchema = z.object({
  id: z.string(),
  reason: z.union([zErrorCode, z.literal('photo_file_missing')]),
  /** The piece as the user left it, with the rejected edit. */
  piece: localPieceSchema,
  /** The photos that the rejection took out of the queue. */
  unsentPhotos: z.array(displayPhotoSchema),
});

export type Rejection = z.infer<typeof rejectionSchema>;

export const checkpointSchema = z.object({
  cursor: z.string(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
  syncedAt: z.string(),
});

/** How far this device has pulled. */
export type Checkpoint = z.infer<typeof checkpointSchema>;
