import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  facts: { gap: spacing.sm, padding: spacing.screen },
  offer: { gap: spacing.xs },
});
