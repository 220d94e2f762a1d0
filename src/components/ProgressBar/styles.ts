import { createStyles, radius } from '../../styles';

const HEIGHT = 8;

export const useStyles = createStyles(colors => ({
  track: {
    backgroundColor: colors.border,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.full, height: HEIGHT, minWidth: HEIGHT },
}));
