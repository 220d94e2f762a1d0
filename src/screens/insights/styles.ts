import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles';

export const styles = StyleSheet.create({
  cardList: { gap: spacing.sm },
  spacedRow: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  touchTarget: { minHeight: size.touchTarget },
  legend: { flexGrow: 1, gap: spacing.xs },
  legendDot: { borderRadius: radius.full, height: 10, width: 10 },
  legendLabel: { flexGrow: 1 },
  barCard: { paddingBottom: spacing.sm, paddingTop: spacing.xxs },
  bar: { gap: spacing.xxs, justifyContent: 'center' },
  barLabel: { flex: 1 },
});
