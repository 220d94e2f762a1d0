import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { GradientCard } from '../../components/GradientCard/GradientCard';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { useStyles } from './styles';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  chipLabels: string[];
}

export function HeroCard({ icon, title, subtitle, chipLabels }: Props) {
  const styles = useStyles();
  return (
    <GradientCard style={styles.hero}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text role="heading" variant="heading" color="ink">
            {title}
          </Text>
          <Text variant="label" color="inkSecondary">
            {subtitle}
          </Text>
        </View>
        <View style={styles.heroTile}>
          <Icon icon={icon} size={26} color="onInk" />
        </View>
      </View>
      {chipLabels.length > 0 && (
        <View style={styles.wrappingRow}>
          {chipLabels.map(label => (
            <View key={label} style={styles.heroChip}>
              <Text variant="label" weight="semiBold" color="ink">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </GradientCard>
  );
}
