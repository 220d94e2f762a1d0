import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useTheme } from '../../styles';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface Props {
  label: string;
  description?: string;
  value?: string;
  isValueEmphasized?: boolean;
  icon?: LucideIcon;
  iconBackground?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  isValueEmphasized,
  icon,
  isDestructive,
  iconBackground = isDestructive ? 'dangerTint' : 'surfaceMuted',
  leading,
  onPress,
  trailing = onPress && (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  ),
}: Props) {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {leading}
      {icon && (
        <View
          style={[
            styles.iconTile,
            { backgroundColor: colors[iconBackground] },
          ]}>
          <Icon icon={icon} size={18} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.labelRow}>
          <Text color={color} style={styles.shrinkingText}>
            {label}
          </Text>
          {value !== undefined && (
            <Text
              variant="label"
              weight={isValueEmphasized ? 'bold' : 'regular'}
              color={isValueEmphasized ? 'text' : 'textSecondary'}
              style={styles.shrinkingText}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
