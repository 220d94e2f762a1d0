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
  content: {
    alignItems: 'center',
    columnGap: 10,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
  },
});
