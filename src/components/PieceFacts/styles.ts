import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

const wrappingRow = {
  alignItems: 'center',
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
} as const;

export const styles = StyleSheet.create({
  facts: { gap: spacing.sm, padding: spacing.screen },
  heading: { ...wrappingRow, gap: spacing.xs },
  names: { flexShrink: 1 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  price: { flexGrow: 1, minWidth: '45%', paddingVertical: spacing.sm },
  priceLabel: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
  priceValue: { ...wrappingRow, columnGap: spacing.xxs },
});
