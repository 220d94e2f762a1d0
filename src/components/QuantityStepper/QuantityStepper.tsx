import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Props {
  /** Names the counted item in the buttons' labels. */
  title: string;
  quantity: number;
  maxQuantity: number;
  onChange: (quantity: number) => void;
}

export function QuantityStepper({
  title,
  quantity,
  maxQuantity,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('shop.cart.decrease', { title })}
        variant="muted"
        isDisabled={quantity <= 1}
        onPress={() => onChange(quantity - 1)}
      />
      <Text
        aria-label={t('shop.cart.quantity', { quantity })}
        aria-live="polite"
        weight="semiBold"
        align="center"
        style={styles.quantity}>
        {quantity}
      </Text>
      <IconButton
        icon={Plus}
        label={t('shop.cart.increase', { title })}
        variant="muted"
        isDisabled={quantity >= maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}
