import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo, SharedCollection } from '../../types/api';
import { Avatar } from '../Avatar/Avatar';
import { Card } from '../Card/Card';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const PREVIEW_SLOT_COUNT = 4;

interface Props {
  collection: SharedCollection;
  renderPhoto: (photo: Photo) => ReactNode;
  onPress: () => void;
  onMenuPress: () => void;
}

export function SharedCollectionCard({
  collection: { displayName, pieceCount, previewPhotos },
  renderPhoto,
  onPress,
  onMenuPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countLabel = t('common.pieceCount', { count: pieceCount });
  const slots = Array.from(
    { length: PREVIEW_SLOT_COUNT },
    (_, index) => previewPhotos[index],
  );
  return (
    <View>
      <Touchable aria-label={`${displayName}, ${countLabel}`} onPress={onPress}>
        <Card style={styles.card}>
          <View style={styles.owner}>
            <Avatar name={displayName} />
            <View style={styles.texts}>
              <Text weight="semiBold" numberOfLines={2}>
                {displayName}
              </Text>
              <Text variant="label" color="textSecondary">
                {countLabel}
              </Text>
            </View>
          </View>
          {previewPhotos.length > 0 && (
            <View style={styles.slots}>
              {slots.map((photo, index) => (
                <View
                  key={photo?.id ?? index}
                  style={[styles.slot, photo && styles.filledSlot]}>
                  {photo && renderPhoto(photo)}
                </View>
              ))}
            </View>
          )}
        </Card>
      </Touchable>
      {/* A sibling, because screen readers skip a button inside a button. */}
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          label={t('sharing.list.menu', { name: displayName })}
          variant="plain"
          onPress={onMenuPress}
        />
      </View>
    </View>
  );
}
