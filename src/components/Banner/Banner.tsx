import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { type Tone, TONE_BACKGROUNDS, useTheme } from '../../styles';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

/** With less room than this, the action wraps below the message. */
const MIN_MESSAGE_WIDTH = 100;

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
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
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
      <View style={styles.content}>
        <Text
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          style={[styles.message, { flexBasis }]}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" weight="bold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
