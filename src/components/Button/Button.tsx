import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../../styles';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  destructive: 'onPrimary',
  plain: 'text',
  accent: 'ink',
  ink: 'onStage',
  white: 'ink',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  /** `accent`, `ink` and `white` are for the gradient and the stage. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of a row's free width. */
  flexGrow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  flexGrow,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isLoading && styles.loading,
        flexGrow !== undefined && [styles.rowItem, { flexGrow }],
      ]}>
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} color={labelColor} />
      )}
      <Text
        weight="semiBold"
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
