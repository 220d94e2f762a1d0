import { toJpeg } from 'html-to-image';
import type { ViewCapture } from '../../../src/services/types';
import { writeTemporaryFile } from './files';

export const viewCapture: ViewCapture = {
  async captureView(view) {
    // In react-native-web, the ref of a View is its DOM element.
    const element = view as unknown as HTMLElement;
    // The library rounds the size to whole points; a phone rounds it to pixels.
    const { width, height } = getComputedStyle(element);
    const dataUrl = await toJpeg(element, {
      canvasWidth: Math.round(parseFloat(width) * devicePixelRatio),
      canvasHeight: Math.round(parseFloat(height) * devicePixelRatio),
      pixelRatio: 1,
      quality: 0.95,
    });
    return writeTemporaryFile(await (await fetch(dataUrl)).blob());
  },
};
