import { toJpeg } from 'html-to-image';
import type { ViewCapture } from '../../../src/services/types';
import { writeTemporaryFile } from './files';

export const viewCapture: ViewCapture = {
  async captureView(view) {
    // In react-native-web, the ref of a View is its DOM element.
    const dataUrl = await toJpeg(view as unknown as HTMLElement, {
      quality: 0.92,
    });
    return writeTemporaryFile(await (await fetch(dataUrl)).blob());
  },
};
