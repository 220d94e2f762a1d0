import type { FileSystem } from '../types';

/** Android's image picker leaves a copy of each gallery original in the cache. */
const IMAGE_PICKER_PREFIX = 'rn_image_picker_lib_temp_';

/** Holds the copies exchanged with other apps, until a launch or a sign-out. */
export function getExchangeDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/exchange`;
}

export async function removeTemporaryFiles(files: FileSystem): Promise<void> {
  const cachedFiles = await files.listFiles(files.cacheDirectory);
  const pickerPaths = cachedFiles
    .filter(file => file.name.startsWith(IMAGE_PICKER_PREFIX))
    .map(file => file.path);
  await Promise.all(
    [getExchangeDirectory(files), ...pickerPaths].map(path =>
      files.removePath(path),
    ),
  );
}
