import type { DownloadResultT } from '@dr.pogodin/react-native-fs';

import { createFakeFsLibrary } from '../../../test/fakes/createFakeFsLibrary';
import { createFileSystem } from './createFileSystem';

const JOB_ID = 7;
const PATH = '/cache/user/photo.jpg';

/** Starts a download whose native job stays pending until the test ends it. */
async function startDownload() {
  const { library, writeFile, getFiles } = createFakeFsLibrary();
  const downloadFile = jest.mocked(library.downloadFile);
  let resolveJob!: (result: DownloadResultT) => void;
  let rejectJob!: (error: Error) => void;
  downloadFile.mockReturnValue({
    jobId: JOB_ID,
    promise: new Promise((resolve, reject) => {
      resolveJob = resolve;
      rejectJob = reject;
    }),
  });
  const onProgress = jest.fn();
  const outcome = createFileSystem(library)
    .downloadFile({
      url: 'https://api.example.com/photos/1',
      headers: { Authorization: 'Bearer token' },
      path: PATH,
      onProgress,
    })
    .catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(0);
  const [options] = downloadFile.mock.calls[0]!;

  return {
    /** The status code, or the message of the rejection. */
    outcome,
    options,
    library,
    getFiles,
    onProgress,
    rejectJob,
    writeBody: (body: string) => writeFile(options.toFile, body),
    finishJob: (statusCode: number, bytesWritten: number) =>
      resolveJob({ jobId: JOB_ID, statusCode, bytesWritten }),
    reportProgress: (bytesWritten: number, contentLength: number) =>
      options.progress?.({ jobId: JOB_ID, bytesWritten, contentLength }),
  };
}

it('stores the body of a 200 response at the requested path', async () => {
  const download = await startDownload();

  download.writeBody('jpeg');
  download.finishJob(200, 4);

  expect(await download.outcome).toBe(200);
  expect(download.getFiles()).toEqual({ [PATH]: 'jpeg' });
});

it('sends the headers and bypasses the URL cache', async () => {
  const { options } = await startDownload();

  expect(options).toMatchObject({
    headers: { Authorization: 'Bearer token' },
    cacheable: false,
  });
});

it('exposes no file at the requested path while downloading', async () => {
  const download = await startDownload();

  download.writeBody('jp');

  expect(await download.library.exists(PATH)).toBe(false);
});

it('resolves with 401 and writes no file', async () => {
  const download = await startDownload();

  download.finishJob(401, 0);

  expect(await download.outcome).toBe(401);
  expect(download.getFiles()).toEqual({});
});

it('rejects a 200 response for which no file was written', async () => {
  const download = await startDownload();

  download.finishJob(200, 0);

  expect(await download.outcome).toMatch('wrote 0 bytes');
});

it('removes the truncated file after a network failure', async () => {
  const download = await startDownload();

  download.writeBody('jp');
  download.rejectJob(new Error('Connection reset'));

  expect(await download.outcome).toBe('Connection reset');
  expect(download.getFiles()).toEqual({});
});

it('rejects an interruption that iOS reports only as resumable', async () => {
  const download = await startDownload();

  download.options.resumable?.({ jobId: JOB_ID });

  expect(await download.outcome).toMatch('was interrupted');
});

it('stops a job that never settles after 15 s', async () => {
  const download = await startDownload();

  jest.advanceTimersByTime(15_000);

  expect(await download.outcome).toMatch('no progress for 15000 ms');
  expect(download.library.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

it('lets a slow download run past 15 s while it progresses', async () => {
  const download = await startDownload();

  jest.advanceTimersByTime(14_000);
  download.reportProgress(2, 4);
  jest.advanceTimersByTime(14_000);
  download.writeBody('jpeg');
  download.finishJob(200, 4);

  expect(await download.outcome).toBe(200);
});

it('reports progress as a fraction', async () => {
  const download = await startDownload();

  download.reportProgress(1, 4);

  expect(download.onProgress).toHaveBeenCalledWith(0.25);
});

it('reports no progress when the content length is unknown', async () => {
  const download = await startDownload();

  download.reportProgress(1, -1);

  expect(download.onProgress).not.toHaveBeenCalled();
});

it('ignores progress that arrives after the timeout', async () => {
  const download = await startDownload();
  jest.advanceTimersByTime(15_000);

  download.reportProgress(1, 4);

  expect(download.onProgress).not.toHaveBeenCalled();
});
