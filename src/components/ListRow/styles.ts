import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles';

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: size.row,
    paddingVertical: spacing.xs,
  },
  iconTile: {
    alignItems: 'center',
    borderRadius: radius.input,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
  texts: { flex: 1, paddingVertical: spacing.xxs },
  labelRow: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  shrinkingText: { flexShrink: 1 },
});
