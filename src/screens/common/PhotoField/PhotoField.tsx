import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useShowError } from '../../../hooks/useErrorMessage';
import {
  type PhotoSource,
  usePhotoPicker,
} from '../../../hooks/usePhotoPicker';
import { useTheme } from '../../../styles';
import {
  type DisplayPhoto,
  MAX_PHOTO_COUNT,
  type PhotoScope,
} from '../../../types/piece';
import { CachedPhoto } from '../CachedPhoto';
import { PermissionSheet } from '../PermissionSheet';
import { PhotoMenu } from './PhotoMenu';
import { useStyles } from './styles';

const ADDITION_KEY = ['photoAddition'];

/** True until the picked photos are in the form; a save before would omit them. */
export function useIsAddingPhotos() {
  return useIsMutating({ mutationKey: ADDITION_KEY }) > 0;
}

interface AddTileProps {
  icon: LucideIcon;
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function AddTile({
  icon,
  label,
  isLoading,
  isDisabled,
  onPress,
}: AddTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, styles.addTile]}>
      {isLoading ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon icon={icon} size={22} color="textSecondary" />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  photos: DisplayPhoto[];
  scope: PhotoScope;
  onChange: (photos: DisplayPhoto[]) => void;
}

/** An editor's photos: add from the camera or the gallery, reorder, remove. */
export function PhotoField({ photos, scope, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showError = useShowError();
  const { pickPhotos, deniedSource, dismissDenial } = usePhotoPicker();
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const freeSlotCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(source: PhotoSource) {
    const pickedPhotos = await pickPhotos(source, freeSlotCount);
    if (pickedPhotos.length > 0) {
      onChange([...photos, ...pickedPhotos]);
    }
  }

  // The tiles are disabled meanwhile, or addPhotos would undo their change.
  const addition = useMutation({
    mutationKey: ADDITION_KEY,
    mutationFn: addPhotos,
    onError: showError,
  });
  const loadingSource = addition.isPending ? addition.variables : null;

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('photos.position', {
              position: index + 1,
              total: photos.length,
            })}
            disabled={addition.isPending}
            onPress={() => setMenuIndex(index)}
            style={[styles.tile, styles.photoTile]}>
            <CachedPhoto
              photo={photo}
              scope={scope}
              fallback={<Icon icon={ImageOff} color="textSecondary" />}
            />
          </Touchable>
        ))}
        {freeSlotCount > 0 && (
          <>
            <AddTile
              icon={Camera}
              label={t(
                photos.length === 1 ? 'photos.otherSide' : 'photos.camera',
              )}
              isLoading={loadingSource === 'camera'}
              isDisabled={addition.isPending}
              onPress={() => addition.mutate('camera')}
            />
            <AddTile
              icon={ImageIcon}
              label={t('photos.gallery')}
              isLoading={loadingSource === 'gallery'}
              isDisabled={addition.isPending}
              onPress={() => addition.mutate('gallery')}
            />
          </>
        )}
      </ScrollView>
      {menuIndex !== null && (
        <PhotoMenu
          photos={photos}
          index={menuIndex}
          onChange={onChange}
          onClose={() => setMenuIndex(null)}
        />
      )}
      {deniedSource && (
        <PermissionSheet source={deniedSource} onClose={dismissDenial} />
      )}
    </>
  );
}
