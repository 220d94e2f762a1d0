import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Price } from '../../components/Price/Price';
import { SplitRow } from '../../components/SplitRow/SplitRow';
import { Text } from '../../components/Text/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { multiplyPrice } from '../../utils/cart';
import { formatPrice } from '../../utils/money';
import { useStyles } from './styles';

interface Props {
  image: ReactNode;
  title: string;
  quantity: number;
  price: string;
  currency: string;
  /** Shown under the line. */
  children?: ReactNode;
}

/** A read-only line of an order, or of the cart in the order form. */
export function OrderLineRow({
  image,
  title,
  quantity,
  price,
  currency,
  children,
}: Props) {
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View accessible style={styles.lineSummary}>
        {image}
        <View style={styles.fill}>
          <Text weight="semiBold">{title}</Text>
          <SplitRow>
            <Text variant="label" color="textSecondary">
              {`${quantity} × ${formatPrice(price, currency, language)}`}
            </Text>
            <Price
              amount={multiplyPrice(price, quantity)}
              currency={currency}
              variant="label"
            />
          </SplitRow>
        </View>
      </View>
      {children}
    </View>
  );
}
