import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { ShopItem } from '../../types/api';
import {
  formatCondition,
  formatOrigin,
  formatYear,
  getCountryName,
} from '../../utils/pieceLabels';
import { formatMeasurement } from '../../utils/shopItemLabels';
import { joinParts } from '../../utils/text';
import { Avatar } from '../Avatar/Avatar';
import { Card } from '../Card/Card';
import { DetailList } from '../DetailList/DetailList';
import { ListRow } from '../ListRow/ListRow';
import { ListSection } from '../ListSection/ListSection';
import { Price } from '../Price/Price';
import { SplitRow } from '../SplitRow/SplitRow';
import { StockBadge } from '../StockBadge/StockBadge';
import { Text } from '../Text/Text';
import { styles } from './styles';

/** The heading, price, numismatic data and seller of a shop item. */
export function ShopItemFacts({ item }: { item: ShopItem }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatWithUnit = (value: string | null, unit: string) =>
    value && `${formatMeasurement(value, language)} ${unit}`;
  const details = [
    { label: t('piece.fields.denomination'), value: item.denomination },
    { label: t('piece.fields.country'), value: getCountryName(item, language) },
    { label: t('piece.fields.year'), value: formatYear(item.year, t) },
    {
      label: t('piece.fields.condition'),
      value: item.condition && formatCondition(item.condition, t),
    },
    { label: t('piece.fields.catalogReference'), value: item.catalogReference },
    { label: t('piece.fields.mintMark'), value: item.mintMark },
    { label: t('piece.fields.composition'), value: item.composition },
    {
      label: t('shop.item.weight'),
      value: formatWithUnit(item.weightGrams, 'g'),
    },
    {
      label: t('shop.item.diameter'),
      value: formatWithUnit(item.diameterMillimeters, 'mm'),
    },
    {
      label: t('shop.item.mintage'),
      value:
        item.mintage && t('common.number', { value: Number(item.mintage) }),
    },
  ];
  return (
    <View style={styles.facts}>
      <View>
        <Text role="heading" variant="title">
          {item.title}
        </Text>
        <Text color="textSecondary">
          {joinParts([
            t(`shop.categories.${item.category}`),
            formatOrigin(item, language, t),
          ])}
        </Text>
      </View>
      <Card style={styles.offer}>
        <SplitRow>
          <Price amount={item.price} currency={item.currency} variant="title" />
          <StockBadge item={item} isCountShown />
        </SplitRow>
        {item.description !== '' && (
          <Text selectable color="textSecondary">
            {item.description}
          </Text>
        )}
      </Card>
      <DetailList details={details} />
      <ListSection title={t('shop.item.soldBy')}>
        <ListRow
          leading={<Avatar name={item.sellerName} />}
          label={item.sellerName}
          description={t('shop.item.sellerNote')}
        />
      </ListSection>
    </View>
  );
}
