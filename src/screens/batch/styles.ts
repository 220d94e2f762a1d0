import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.screen,
    paddingTop: spacing.xs,
  },
  card: { gap: spacing.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  dismissButton: { marginHorizontal: -spacing.sm },
  texts: { flex: 1 },
});
