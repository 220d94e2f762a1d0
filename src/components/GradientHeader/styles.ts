import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles';

export const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    gap: spacing.sm,
    overflow: 'hidden',
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: size.touchTarget,
  },
  title: { flex: 1 },
});
