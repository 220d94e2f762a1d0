import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  filters: { paddingTop: spacing.xs },
  search: {
    flexDirection: 'row',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xxs,
  },
  itemCard: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: spacing.sm,
    paddingRight: 0,
  },
  itemSummary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  itemTexts: { flex: 1, gap: spacing.xxs },
  fields: { gap: spacing.md },
  lockedFields: { opacity: 0.6, pointerEvents: 'none' },
});
