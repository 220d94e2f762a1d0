import type * as ViewShot from 'react-native-view-shot';

import type { ViewCapture } from '../types';
import { toFilePath } from './fileUri';

type ViewShotLibrary = Pick<typeof ViewShot, 'captureRef'>;

export function createViewCapture(library: ViewShotLibrary): ViewCapture {
  return {
    async captureView(view) {
      const uriOrPath = await library.captureRef(view, {
        format: 'jpg',
        quality: 0.95,
        result: 'tmpfile',
      });
      return toFilePath(uriOrPath);
    },
  };
}
