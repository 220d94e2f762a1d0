import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles';

export const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  list: { paddingBottom: spacing.md, paddingHorizontal: spacing.screen },
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: size.button,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
