import { View } from 'react-native';
import { type Tone, TONE_BACKGROUNDS, useTheme } from '../../styles';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'positive' }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[TONE_BACKGROUNDS[tone]] },
      ]}>
      <Text variant="caption" weight="semiBold">
        {label}
      </Text>
    </View>
  );
}
