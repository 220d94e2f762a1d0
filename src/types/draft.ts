import { z } from 'zod';
import { zAiStatus, zCondition, zPieceType } from './api';
import { displayPhotoSchema, localPieceSchema } from './piece';

export const pieceFormValuesSchema = z.object({
  type: zPieceType,
  denomination: z.string(),
  country: z.object({ name: z.string(), code: z.string().nullable() }),
  /** Starts with a minus sign for a year before Christ. */
  year: z.string(),
  condition: zCondition.nullable(),
  pricePaid: z.string(),
  sellingPrice: z.string(),
  currency: z.string(),
  notes: z.string(),
  acquiredFrom: z.string(),
  acquiredAt: z.string(),
  storageLocation: z.string(),
  title: z.string(),
  catalogReference: z.string(),
  yearLabel: z.string(),
  gradeLabel: z.string(),
  mintMark: z.string(),
  composition: z.string(),
  serialNumber: z.string(),
  quantity: z.string(),
  aiStatus: zAiStatus,
  photos: z.array(displayPhotoSchema),
});

/** The piece editor's fields as typed, valid or not. */
export type PieceFormValues = z.infer<typeof pieceFormValuesSchema>;

export const pieceDraftSchema = z.object({
  /** The piece when the editor opened; null for a new piece. */
  original: localPieceSchema.nullable(),
  /** The rejection that saving the draft resolves. */
  rejectionId: z.string().optional(),
  values: pieceFormValuesSchema,
});

export type PieceDraft = z.infer<typeof pieceDraftSchema>;
