import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { formatTotal } from '../../utils/money';
import { listTotals, type Totals } from '../../utils/pieceIndex';
import { PrivateMark } from '../PrivateMark/PrivateMark';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Props {
  label: string;
  totals: Totals | undefined;
  defaultCurrency: string;
  isPrivate?: boolean;
}

/** One line per currency. A column too wide to share its row wraps below. */
export function TotalColumn({
  label,
  totals,
  defaultCurrency,
  isPrivate,
}: Props) {
  const styles = useStyles();
  const language = useLanguage();
  const amounts = totals
    ? listTotals(totals, defaultCurrency).map(({ cents, currency }) =>
        formatTotal(cents, currency, language),
      )
    : [];
  const [mainAmount, ...otherAmounts] = amounts;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${amounts.join(', ')}`}
      style={styles.total}>
      <View style={styles.totalLabel}>
        <Text variant="label" weight="medium" color="inkSecondary">
          {label}
        </Text>
        {isPrivate && <PrivateMark color="inkSecondary" />}
      </View>
      {mainAmount ? (
        <Text variant="display" color="ink" style={styles.mainAmount}>
          {mainAmount}
        </Text>
      ) : (
        <View style={styles.amountPlaceholder} />
      )}
      {otherAmounts.map(amount => (
        <Text key={amount} variant="label" weight="medium" color="inkSecondary">
          {amount}
        </Text>
      ))}
    </View>
  );
}
