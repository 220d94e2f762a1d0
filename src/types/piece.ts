import { z } from 'zod';
import { zPhoto, zPiece } from './api';

export const MAX_PHOTO_COUNT = 8;

export const displayPhotoSchema = zPhoto
  .pick({ id: true, width: true, height: true, crop: true })
  .extend({ isUnsent: z.boolean().optional() });

/** A photo on the server or, when `isUnsent`, only on this device. */
export type DisplayPhoto = z.infer<typeof displayPhotoSchema>;

export const pieceFieldsSchema = zPiece.omit({
  id: true,
  photos: true,
  analysisSuggestion: true,
  createdAt: true,
  updatedAt: true,
});

/** The fields that the app writes. */
export type PieceFields = z.infer<typeof pieceFieldsSchema>;

export type CountryFields = Pick<PieceFields, 'country' | 'countryCode'>;

export const localPieceSchema = zPiece.extend({
  photos: z.array(displayPhotoSchema),
  syncState: z.enum(['pending', 'rejected']).optional(),
});

/** The server's version of a piece with this device's unsent edits applied. */
export type LocalPiece = z.infer<typeof localPieceSchema>;

type PublicField =
  | 'id'
  | 'type'
  | 'denomination'
  | 'country'
  | 'countryCode'
  | 'year'
  | 'condition'
  | 'title'
  | 'yearLabel'
  | 'gradeLabel'
  | 'mintMark'
  | 'catalogReference'
  | 'composition'
  | 'quantity'
  | 'photos';

/** An own piece, or a shared one, which lacks the private fields. */
export type DisplayPiece = Pick<LocalPiece, PublicField> &
  Partial<Omit<LocalPiece, PublicField | 'currency'>> & {
    currency?: string | null;
  };

export type Rendition = 'thumb' | 'medium' | 'full';

/** Whose photo it is. The scope is a part of each cached file's name. */
export type PhotoScope = 'own' | 'shop' | `shared-${string}`;
