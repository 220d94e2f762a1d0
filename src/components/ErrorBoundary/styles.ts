import { createStyles } from '../../styles';

export const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.background, flex: 1 },
}));
