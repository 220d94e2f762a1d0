import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { Price } from '../../components/Price/Price';
import { QuantityStepper } from '../../components/QuantityStepper/QuantityStepper';
import { SplitRow } from '../../components/SplitRow/SplitRow';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useCartActions } from '../../hooks/useCart';
import { useLanguage } from '../../i18n/useLanguage';
import {
  type CheckedCartLine,
  isLineInStock,
  multiplyPrice,
} from '../../utils/cart';
import { formatPrice } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { ConflictBanner } from './ConflictBanner';
import { ShopItemThumbnail } from './ShopItemPhoto';
import { useStyles } from './styles';

export function CartLineRow({ line }: { line: CheckedCartLine }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useNavigation();
  const { removeLine, setQuantity } = useCartActions();
  const { item, quantity, maxQuantity, conflict } = line;
  return (
    <View style={styles.line}>
      <View style={styles.cartLineHeader}>
        <Touchable
          onPress={() => navigation.navigate('ShopItem', { itemId: item.id })}
          style={[styles.lineSummary, styles.fill]}>
          <ShopItemThumbnail photo={item.photos[0]} item={item} />
          <View style={styles.fill}>
            <Text weight="semiBold" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="label" color="textSecondary">
              {joinParts([
                formatPrice(item.price, item.currency, language),
                maxQuantity === 1 && t('shop.stock.lastOne'),
                maxQuantity > 1 &&
                  t('shop.stock.inStock', { stock: maxQuantity }),
              ])}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={Trash}
          label={t('shop.cart.remove', { title: item.title })}
          variant="plain"
          onPress={() => removeLine(item.id)}
        />
      </View>
      {isLineInStock(line) && (
        <SplitRow>
          <QuantityStepper
            title={item.title}
            quantity={quantity}
            maxQuantity={maxQuantity}
            onChange={nextQuantity => setQuantity(item.id, nextQuantity)}
          />
          <Price
            amount={multiplyPrice(item.price, quantity)}
            currency={item.currency}
          />
        </SplitRow>
      )}
      {conflict && <ConflictBanner item={item} conflict={conflict} />}
    </View>
  );
}
