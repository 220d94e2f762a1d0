import type { ShareOptions } from 'react-native-share';

import { createFakeFsLibrary } from '../../../test/fakes/createFakeFsLibrary';
import { createFileSystem } from './createFileSystem';
import { createShareSheet } from './createShareSheet';

const CARD = {
  path: '/external-cache/capture.jpg',
  name: 'card.jpg',
  mimeType: 'image/jpeg',
};

function setUpShareSheet({ isCancelled = false } = {}) {
  const { library, getFiles } = createFakeFsLibrary({ [CARD.path]: 'jpeg' });
  const open = jest.fn(async ({ failOnCancel = true }: ShareOptions) => {
    if (isCancelled && failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: !isCancelled, message: '' };
  });
  const shareSheet = createShareSheet({ open }, createFileSystem(library));
  return { open, shareSheet, getFiles };
}

it('shares a named copy from the internal cache', async () => {
  const { open, shareSheet, getFiles } = setUpShareSheet();

  await shareSheet.shareFile(CARD);

  expect(getFiles()['/cache/exchange/card.jpg']).toBe('jpeg');
  expect(open).toHaveBeenCalledWith({
    url: 'file:///cache/exchange/card.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it('replaces a path separator in the file name', async () => {
  const { shareSheet, getFiles } = setUpShareSheet();

  await shareSheet.shareFile({ ...CARD, name: '1/2 real.jpg' });

  expect(getFiles()['/cache/exchange/1-2 real.jpg']).toBe('jpeg');
});

it('resolves when the user cancels sharing a file', async () => {
  const { shareSheet } = setUpShareSheet({ isCancelled: true });

  await expect(shareSheet.shareFile(CARD)).resolves.toBeUndefined();
});

it('resolves when the user cancels sharing text', async () => {
  const { shareSheet } = setUpShareSheet({ isCancelled: true });

  await expect(shareSheet.shareText('K7QM 4XRD')).resolves.toBeUndefined();
});

it('rejects when the share sheet fails', async () => {
  const { open, shareSheet } = setUpShareSheet();
  open.mockRejectedValue(new Error('No activity'));

  await expect(shareSheet.shareFile(CARD)).rejects.toThrow('No activity');
});
