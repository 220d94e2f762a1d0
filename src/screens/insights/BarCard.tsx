import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { type Bar, BarRow } from './BarRow';
import { styles } from './styles';

interface Props {
  title: string;
  color: string;
  bars: Bar[];
  collapsedBarCount?: number;
}

export function BarCard({
  title,
  color,
  bars,
  collapsedBarCount = Infinity,
}: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (bars.length === 0) {
    return null;
  }
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const visibleBars = isExpanded ? bars : bars.slice(0, collapsedBarCount);
  return (
    <Card style={styles.barCard}>
      <View style={[styles.spacedRow, styles.touchTarget]}>
        <Text role="heading" weight="semiBold">
          {title}
        </Text>
        {bars.length > collapsedBarCount && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[styles.spacedRow, styles.touchTarget]}>
            <Text variant="label" weight="bold">
              {isExpanded
                ? t('insights.showFewer')
                : t('insights.showAll', { total: bars.length })}
            </Text>
          </Touchable>
        )}
      </View>
      {visibleBars.map((bar, index) => (
        <BarRow key={index} bar={bar} maxCount={maxCount} color={color} />
      ))}
    </Card>
  );
}
