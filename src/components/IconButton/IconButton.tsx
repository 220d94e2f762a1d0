import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../styles';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const ICON_COLORS = {
  surface: 'text',
  muted: 'text',
  outlined: 'text',
  plain: 'textSecondary',
  gradient: 'ink',
  stage: 'onStage',
} satisfies Record<string, ColorName>;

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
}: Props) {
  const styles = useStyles();
  const isOnStage = variant === 'stage';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={[styles.badge, isOnStage && styles.stageBadge]}>
          <Text
            variant="caption"
            weight="bold"
            color={isOnStage ? 'ink' : 'onInk'}
            allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
