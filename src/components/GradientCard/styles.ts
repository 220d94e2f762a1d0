import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles';

export const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', padding: spacing.md },
});
