import { createStyles, radius, size, spacing } from '../../styles';

const WATERMARK_OPACITY = 0.6;

export const useStyles = createStyles(colors => ({
  preview: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radius.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  scaler: {
    left: 0,
    position: 'absolute',
    top: 0,
    transformOrigin: 'top left',
  },
  canvas: {
    backgroundColor: colors.stage,
    flex: 1,
    justifyContent: 'flex-end',
  },
  watermark: {
    alignSelf: 'flex-end',
    backgroundColor: colors.black,
    opacity: WATERMARK_OPACITY,
  },
  chooser: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'center',
  },
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.button,
    borderWidth: 2,
    height: size.row,
    justifyContent: 'center',
    padding: spacing.xxs,
    width: size.row,
  },
  selectedOption: { borderColor: colors.text },
}));
