import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

import type { DownloadRequest } from '../types';

export type DownloadLibrary = Pick<
  typeof ReactNativeFs,
  'downloadFile' | 'stopDownload'
>;

const IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 200;

/**
 * Runs one native download and always settles. The library's own promise stays
 * pending when iOS considers an interrupted download resumable.
 */
export function runDownload(
  library: DownloadLibrary,
  { url, headers, path, onProgress }: DownloadRequest,
): Promise<ReactNativeFs.DownloadResultT> {
  return new Promise((resolve, reject) => {
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function markSettled() {
      isSettled = true;
      clearTimeout(idleTimer);
    }

    function failDownload(error: unknown) {
      markSettled();
      reject(error);
    }

    function restartIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => {
        failDownload(
          new Error(
            `Download of ${url} made no progress for ${IDLE_TIMEOUT_MS} ms.`,
          ),
        );
        library.stopDownload(job.jobId);
      }, IDLE_TIMEOUT_MS);
    }

    const job = library.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      // Keeps private photos out of the shared URL cache on iOS.
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (isSettled) {
          return;
        }
        restartIdleTimer();
        if (contentLength > 0) {
          onProgress?.(Math.min(1, bytesWritten / contentLength));
        }
      },
      resumable: () =>
        failDownload(new Error(`Download of ${url} was interrupted.`)),
    });
    restartIdleTimer();
    job.promise.then(result => {
      markSettled();
      resolve(result);
    }, failDownload);
  });
}
