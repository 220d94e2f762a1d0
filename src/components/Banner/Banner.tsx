import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, View } from 'react-native';
import { type Tone, TONE_BACKGROUNDS, useTheme } from '../../styles';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon. */
  isLoading?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'neutral',
  icon = CircleAlert,
  isLoading,
  action,
}: Props) {
  const { colors } = useTheme();
  const isError = tone === 'danger';
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[TONE_BACKGROUNDS[tone]] },
      ]}>
      {isLoading ? (
        <ActivityIndicator color={colors.positive} />
      ) : (
        <Icon icon={icon} size={18} color={isError ? 'danger' : 'text'} />
      )}
      <Text
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
