import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../styles';
import { Icon } from '../Icon/Icon';

export function PrivateMark({
  color = 'textSecondary',
}: {
  color?: ColorName;
}) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.private')}>
      <Icon icon={Lock} size={13} color={color} />
    </View>
  );
}
