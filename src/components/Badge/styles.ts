import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles';

export const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.card,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
  },
});
