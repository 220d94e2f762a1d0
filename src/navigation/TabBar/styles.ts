import { createStyles, radius, spacing } from '../../styles';

const ADD_BUTTON_SIZE = 54;

export const useStyles = createStyles(colors => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: spacing.sm },
  addButton: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: ADD_BUTTON_SIZE,
    justifyContent: 'center',
    marginHorizontal: '2%',
    overflow: 'hidden',
    width: ADD_BUTTON_SIZE,
  },
}));
