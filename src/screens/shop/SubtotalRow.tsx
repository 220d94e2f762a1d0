import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Price } from '../../components/Price/Price';
import { SplitRow } from '../../components/SplitRow/SplitRow';
import { Text } from '../../components/Text/Text';
import type { Subtotal } from '../../utils/cart';
import { useStyles } from './styles';

export function SubtotalRow({ subtotals }: { subtotals: Subtotal[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SplitRow>
      <View>
        <Text weight="semiBold">{t('shop.subtotal')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('shop.shippingExcluded')}
        </Text>
      </View>
      <View testID="subtotals" style={styles.amounts}>
        {subtotals.map(subtotal => (
          <Price
            key={subtotal.currency}
            {...subtotal}
            variant={subtotals.length === 1 ? 'heading' : 'body'}
          />
        ))}
      </View>
    </SplitRow>
  );
}
