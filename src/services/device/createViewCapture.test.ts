import type { View } from 'react-native';

import { createViewCapture } from './createViewCapture';

const VIEW = {} as View;

it.each(['/cache/a.jpg', 'file:///cache/a.jpg'])(
  'returns a bare path for the result %s',
  async result => {
    const capture = createViewCapture({ captureRef: async () => result });

    expect(await capture.captureView(VIEW)).toBe('/cache/a.jpg');
  },
);

it('rejects when the view cannot be captured', async () => {
  const capture = createViewCapture({
    captureRef: () => Promise.reject(new Error('No view found')),
  });

  await expect(capture.captureView(VIEW)).rejects.toThrow('No view found');
});
