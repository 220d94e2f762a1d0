import { createStyles, radius } from '../../styles';

export const useStyles = createStyles(colors => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.ink,
    borderColor: colors.stageHighlight,
    borderRadius: radius.full,
    borderWidth: 1,
    justifyContent: 'center',
  },
}));
