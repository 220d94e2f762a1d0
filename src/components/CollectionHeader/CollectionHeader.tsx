import ChartPie from 'lucide-react-native/icons/chart-pie';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '../../types/api';
import type { PieceIndex } from '../../utils/pieceIndex';
import { GradientHeader } from '../GradientHeader/GradientHeader';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './styles';
import { TotalColumn } from './TotalColumn';

interface Props {
  user: User;
  /** Null until it is whole, so that no partial total is shown. */
  collection: PieceIndex | null;
  onInsightsPress: () => void;
  onSharePress: () => void;
}

export function CollectionHeader({
  user,
  collection,
  onInsightsPress,
  onSharePress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = collection?.newestFirst.length ?? 0;
  return (
    <GradientHeader>
      <View style={styles.topRow}>
        <View accessible style={styles.greeting}>
          <Text variant="label" color="inkSecondary">
            {t('collection.greeting')}
          </Text>
          <Text variant="title" color="ink" numberOfLines={1}>
            {user.displayName.split(' ')[0]}
          </Text>
        </View>
        <IconButton
          icon={ChartPie}
          label={t('insights.title')}
          variant="gradient"
          onPress={onInsightsPress}
        />
        <IconButton
          icon={Share2}
          label={t('collection.share')}
          variant="gradient"
          onPress={onSharePress}
        />
        <View accessible style={styles.countTile}>
          <Text weight="bold" color="onInk" maxFontSizeMultiplier={1.2}>
            {collection ? t('common.number', { value: count }) : '…'}
          </Text>
          <Text variant="caption" color="onInk" maxFontSizeMultiplier={1.2}>
            {t('collection.pieceUnit', { count })}
          </Text>
        </View>
      </View>
      <View style={styles.totals}>
        <TotalColumn
          isPrivate
          label={t('collection.invested')}
          totals={collection?.investedTotals}
          defaultCurrency={user.defaultCurrency}
        />
        <TotalColumn
          label={t('collection.sellingValue')}
          totals={collection?.sellingTotals}
          defaultCurrency={user.defaultCurrency}
        />
      </View>
    </GradientHeader>
  );
}
