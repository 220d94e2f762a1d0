import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Props {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: Props) {
  const styles = useStyles();
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={[styles.avatar, { height: size, width: size }]}>
      <Text weight="bold" color="onInk" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
