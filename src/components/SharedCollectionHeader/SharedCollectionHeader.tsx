import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../styles';
import type { SharedCollection } from '../../types/api';
import { Avatar } from '../Avatar/Avatar';
import { GradientCard } from '../GradientCard/GradientCard';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Props {
  collection: SharedCollection;
  loadedCount: number;
  isLoading: boolean;
}

export function SharedCollectionHeader({
  collection,
  loadedCount,
  isLoading,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <GradientCard accessible style={styles.card}>
      <Avatar name={collection.displayName} size={48} />
      <View style={styles.texts}>
        <Text variant="heading" color="ink">
          {t('common.pieceCount', { count: collection.pieceCount })}
        </Text>
        <Text variant="label" color="inkSecondary">
          {isLoading && loadedCount > 0
            ? t('sharing.collection.loadedCount', { count: loadedCount })
            : t('sharing.collection.readOnly')}
        </Text>
      </View>
      <View>
        {isLoading ? (
          <ActivityIndicator color={colors.ink} />
        ) : (
          <Icon icon={Eye} color="ink" />
        )}
      </View>
    </GradientCard>
  );
}
