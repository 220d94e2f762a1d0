import { createStyles } from '../../styles';

export const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.cyanTint,
    borderRadius: '18%',
    justifyContent: 'center',
  },
}));
