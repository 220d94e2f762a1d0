import { View, type ViewProps } from 'react-native';
import { Gradient } from '../Gradient/Gradient';
import { styles } from './styles';

/** Its content uses the `ink` colours in both schemes. */
export function GradientCard({ style, children, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <Gradient />
      {children}
    </View>
  );
}
