import { z } from 'zod';
import { createScenario } from '../../../test/scenario';
import { ApiClient } from './ApiClient';

/** Starts a request that never ends, and returns its axios configuration. */
async function captureRequest(startRequest) {
  const { phone } = await createScenario();
  const adapter = jest.fn(() => new Promise(() => {}));
  const api = new ApiClient(
    'https://api.example.com',
    phone.createServices(),
    adapter,
  );
  await api.tokens.loadCredentials();
  startRequest(api);
  await jest.advanceTimersByTimeAsync(0);
  return adapter.mock.calls[0][0];
}

function captureUpload() {
  return captureRequest(api =>
    api.uploadFiles({
      url: '/photos',
      fields: {},
      files: [],
      schema: z.object(),
    }),
  );
}

it('sets a timeout of 15 s on a request', async () => {
  const request = await captureRequest(api =>
    api.sendRequest({ url: '/account' }),
  );

  expect(request.timeout).toBe(15_000);
});

it('aborts an upload after 15 s without progress', async () => {
  const request = await captureUpload();

  jest.advanceTimersByTime(15_000);

  expect(request.signal.aborted).toBe(true);
});

it('lets a slow upload run for longer while it progresses', async () => {
  const request = await captureUpload();

  jest.advanceTimersByTime(14_000);
  request.onUploadProgress({ progress: 0.5 });
  jest.advanceTimersByTime(14_000);

  expect(request.signal.aborted).toBe(false);
});
