import { View } from 'react-native';
import { Logo } from '../../components/Logo/Logo';
import { useStyles } from './styles';

/** Continues the native launch screen while the stored session is read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.launch}>
      <Logo size={160} />
    </View>
  );
}
