import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { styles } from './styles';

export interface Bar {
  label: string;
  count: number;
  onPress?: () => void;
}

interface Props {
  bar: Bar;
  /** The count that fills the row. */
  maxCount: number;
  color: string;
}

export function BarRow({ bar, maxCount, color }: Props) {
  const { t } = useTranslation();
  const { label, count, onPress } = bar;
  const accessibleLabel = `${label}, ${t('common.pieceCount', { count })}`;
  const style = [styles.bar, styles.touchTarget];
  const content = (
    <>
      <View style={styles.spacedRow}>
        <Text variant="label" style={styles.barLabel}>
          {label}
        </Text>
        <Text variant="label" weight="bold">
          {t('common.number', { value: count })}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar
          label={label}
          fraction={count / maxCount}
          fillColor={color}
        />
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibleLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleLabel} style={style}>
      {content}
    </View>
  );
}
