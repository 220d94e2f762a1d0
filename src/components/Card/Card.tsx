import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}
