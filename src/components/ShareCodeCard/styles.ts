import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xl },
  code: { fontSize: 36, letterSpacing: 2, lineHeight: 48 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
