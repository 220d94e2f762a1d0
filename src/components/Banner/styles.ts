import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles';

export const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: 10,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    justifyContent: 'center',
    maxWidth: '45%',
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
  },
});
