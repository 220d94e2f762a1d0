import { z } from 'zod';
import { zUser } from '../../types/api';
import { cartSchema } from '../../types/cart';
import { pieceDraftSchema } from '../../types/draft';
import { localPieceSchema } from '../../types/piece';
import {
  checkpointSchema,
  queueEntrySchema,
  rejectionSchema,
} from '../../types/sync';
import { profilePatchSchema } from '../slices/sessionSlice';
import { settingsSchema } from '../slices/settingsSlice';
import { RecordType } from './RecordType';

/** The namespace of the records that belong to no user. */
export const DEVICE_NAMESPACE = 'device';

export const settingsRecord = new RecordType('settings', settingsSchema);
export const userRecord = new RecordType('user', zUser);
export const unsentProfileRecord = new RecordType(
  'unsent-profile',
  profilePatchSchema,
);
/** Present while the account may have been deleted from this device. */
export const deletionRecord = new RecordType('deletion', z.literal(true));
export const cartRecord = new RecordType('cart', cartSchema);
export const checkpointRecord = new RecordType('checkpoint', checkpointSchema);
export const draftRecord = new RecordType('draft', pieceDraftSchema);
export const queueEntryRecord = new RecordType(
  'queue',
  queueEntrySchema,
  entry => entry.id,
);
export const rejectionRecord = new RecordType(
  'rejection',
  rejectionSchema,
  rejection => rejection.id,
);

/** The keys sort by creation time, so that the newest pieces load first. */
export const pieceRecord = new RecordType(
  'piece',
  localPieceSchema,
  piece => `${piece.createdAt}/${piece.id}`,
);

/** What the server does not have, and a forced sign-out therefore keeps. */
export const UNSENT_RECORD_TYPES = [
  cartRecord,
  draftRecord,
  queueEntryRecord,
  rejectionRecord,
  unsentProfileRecord,
];
