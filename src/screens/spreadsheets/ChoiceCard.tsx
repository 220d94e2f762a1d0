import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { type ColorName, useTheme } from '../../styles';
import { useStyles } from './styles';

interface Props {
  label: string;
  description: string;
  tile?: { icon: LucideIcon; background: ColorName };
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

export function ChoiceCard({
  label,
  description,
  tile,
  isSelected,
  isDisabled,
  onSelect,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.row, styles.choice, isSelected && styles.selectedChoice]}>
      {tile && (
        <View
          style={[
            styles.iconTile,
            { backgroundColor: colors[tile.background] },
          ]}>
          <Icon icon={tile.icon} />
        </View>
      )}
      <View style={styles.fill}>
        <Text weight="semiBold">{label}</Text>
        <Text variant="label" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'positive' : 'textSecondary'}
      />
    </Touchable>
  );
}
