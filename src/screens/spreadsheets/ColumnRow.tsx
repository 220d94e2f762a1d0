import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { Tone } from '../../styles';
import { useStyles } from './styles';

interface Props {
  label: string;
  description: string;
  value: string;
  tone: Tone;
  onPress: () => void;
}

export function ColumnRow({ label, description, value, tone, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}. ${description}`}
      onPress={() => onPress()}
      style={[styles.row, styles.columnRow]}>
      <View style={styles.columnTexts}>
        <View style={styles.columnHeader}>
          <Text weight="semiBold" style={styles.shrinkingText}>
            {label}
          </Text>
          <Badge label={value} tone={tone} />
        </View>
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}
