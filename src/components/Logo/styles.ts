import { StyleSheet } from 'react-native';
import { radius } from '../../styles';

export const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, overflow: 'hidden' },
});
