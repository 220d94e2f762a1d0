import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  inline: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
  column: { gap: spacing.md },
  paddedRow: { paddingVertical: spacing.sm },
  list: { flexGrow: 1, paddingBottom: spacing.xs },
  listHeader: {
    gap: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
  listItem: { paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
  fieldButton: { padding: spacing.xxs },
  notice: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
