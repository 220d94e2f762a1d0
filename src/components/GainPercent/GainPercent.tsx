import { useTranslation } from 'react-i18next';
import { calculateGainPercent } from '../../utils/money';
import { Text } from '../Text/Text';

interface Props {
  paidCents: bigint;
  sellingCents: bigint;
}

export function GainPercent({ paidCents, sellingCents }: Props) {
  const { t } = useTranslation();
  const percent = calculateGainPercent(paidCents, sellingCents);
  if (percent === null) {
    return null;
  }
  return (
    <Text
      variant="label"
      weight="semiBold"
      color={percent < 0 ? 'danger' : 'positive'}>
      {t(percent < 0 ? 'common.lossPercent' : 'common.gainPercent', {
        percent: Math.abs(percent),
      })}
    </Text>
  );
}
