import { useLanguage } from '../../i18n/useLanguage';
import type { ColorName, TextVariant } from '../../styles';
import { formatPrice } from '../../utils/money';
import { Text } from '../Text/Text';

interface Props {
  amount: string;
  currency: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function Price({ amount, currency, variant, color }: Props) {
  const language = useLanguage();
  return (
    <Text variant={variant} weight="bold" color={color}>
      {formatPrice(amount, currency, language)}
    </Text>
  );
}
