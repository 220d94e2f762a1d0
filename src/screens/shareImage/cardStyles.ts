import { PixelRatio } from 'react-native';
import { createStyles } from '../../styles';

/** In pixels: the 4:5 portrait that social feeds show uncropped. */
export const CARD_SIZE = { width: 1080, height: 1350 };
export const CARD_PHOTO_SIZE = { width: 968, height: 790 };

/** Converts pixels of the exported image to layout points. */
export function toPoints(pixelCount: number) {
  return pixelCount / PixelRatio.get();
}

export const useCardStyles = createStyles(colors => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: toPoints(18),
    paddingHorizontal: toPoints(56),
    paddingTop: toPoints(52),
  },
  title: { flex: 1, marginLeft: toPoints(32) },
  stage: {
    alignItems: 'center',
    alignSelf: 'center',
    flex: 1,
    justifyContent: 'center',
    width: toPoints(CARD_PHOTO_SIZE.width),
  },
  caption: {
    alignItems: 'center',
    borderRadius: toPoints(64),
    flexDirection: 'row',
    gap: toPoints(28),
    marginBottom: toPoints(40),
    marginHorizontal: toPoints(40),
    minHeight: toPoints(264),
    overflow: 'hidden',
    paddingHorizontal: toPoints(48),
    paddingVertical: toPoints(36),
  },
  names: { flex: 1, gap: toPoints(4) },
  gradeTile: {
    alignItems: 'center',
    backgroundColor: colors.ink,
    borderRadius: toPoints(36),
    height: toPoints(168),
    justifyContent: 'center',
    minWidth: toPoints(168),
    paddingHorizontal: toPoints(26),
  },
}));
