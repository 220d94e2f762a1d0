import type { Services } from '../../services/createServices';
import { removeTemporaryFiles } from '../../services/device/temporaryFiles';
import { PhotoStore } from '../../services/PhotoStore';
import { UNSENT_RECORD_TYPES } from './records';

async function removeUserKeys(
  { storage }: Services,
  userId: string,
  keptPrefixes: string[],
) {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(
      key =>
        key.startsWith(`${userId}/`) &&
        !keptPrefixes.some(prefix => key.startsWith(prefix)),
    ),
  );
}

export async function eraseAllUserData(services: Services, userId: string) {
  await removeUserKeys(services, userId, []);
  await new PhotoStore(services, userId).eraseAllPhotos();
  await removeTemporaryFiles(services.files);
}

/** Erases everything except the edits and photos that were not sent. */
export async function eraseSyncedUserData(services: Services, userId: string) {
  await removeUserKeys(
    services,
    userId,
    UNSENT_RECORD_TYPES.map(type => type.getPrefix(userId)),
  );
  await new PhotoStore(services, userId).eraseDownloadedPhotos();
  await removeTemporaryFiles(services.files);
}
