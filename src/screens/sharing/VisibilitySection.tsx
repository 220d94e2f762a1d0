import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Text } from '../../components/Text/Text';
import { Toggle } from '../../components/Toggle/Toggle';
import { useShowError } from '../../hooks/useErrorMessage';
import { useUpdatePriceVisibility } from '../../hooks/useShareCode';
import type { ShareCode } from '../../types/api';
import { styles } from './styles';

const MARKS = {
  always: { icon: Check, color: 'positive' },
  never: { icon: Lock, color: 'textSecondary' },
} as const;

function VisibilityMark({ visibility }: { visibility: keyof typeof MARKS }) {
  const { t } = useTranslation();
  const { icon, color } = MARKS[visibility];
  return (
    <View style={styles.inline}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color}>
        {t(`sharing.visibility.${visibility}`)}
      </Text>
    </View>
  );
}

function PriceToggle({ showSellingPrice }: { showSellingPrice: boolean }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const update = useUpdatePriceVisibility();
  return (
    <Toggle
      label={t('piece.fields.sellingPrice')}
      value={update.isPending ? update.variables : showSellingPrice}
      isDisabled={update.isPending}
      onChange={value => update.mutate(value, { onError: showError })}
    />
  );
}

/** Which fields viewers see or, while there is no code, would see. */
export function VisibilitySection({ shareCode }: { shareCode: ShareCode }) {
  const { t } = useTranslation();
  const isShared = shareCode.code !== null;
  return (
    <ListSection
      title={t(`sharing.visibility.${isShared ? 'title' : 'privateTitle'}`)}>
      <ListRow
        label={t('sharing.visibility.piecesAndPhotos')}
        trailing={<VisibilityMark visibility="always" />}
      />
      <ListRow
        label={t('piece.fields.sellingPrice')}
        value={isShared ? undefined : t('sharing.visibility.optional')}
        trailing={
          isShared && (
            <PriceToggle showSellingPrice={shareCode.showSellingPrice} />
          )
        }
      />
      <ListRow
        label={t('piece.fields.pricePaid')}
        trailing={<VisibilityMark visibility="never" />}
      />
      <ListRow
        label={t('sharing.visibility.privateDetails')}
        description={t('sharing.visibility.privateDetailsHint')}
        trailing={<VisibilityMark visibility="never" />}
      />
    </ListSection>
  );
}
