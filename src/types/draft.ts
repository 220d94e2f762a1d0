import { z } from 'zod';
import { zAiStatus, zCondition, zPieceType } from './api';
import { displayPhotoSchema, localPieceSchema } from './piece';

export const countryValueSchema = z.object({
  name: z.string(),
  /** The issuer's code; null for free text. */
  code: z.string().nullable(),
});

/** The value of a form's country field. */
export type CountryValue = z.infer<typeof countryValueSchema>;

export const pieceFormValuesSchema = z.object({
  type: zPieceType,
  denomination: z.string(),
  country: countryValueSchema,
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
