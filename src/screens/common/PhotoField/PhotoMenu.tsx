import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet/MenuSheet';
import type { DisplayPhoto } from '../../../types/piece';

interface Props {
  photos: DisplayPhoto[];
  index: number;
  onChange: (photos: DisplayPhoto[]) => void;
  onClose: () => void;
}

export function PhotoMenu({ photos, index, onChange, onClose }: Props) {
  const { t } = useTranslation();

  function movePhoto(targetIndex: number) {
    const reordered = [...photos];
    reordered.splice(targetIndex, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  }

  return (
    <MenuSheet
      title={t('photos.position', {
        position: index + 1,
        total: photos.length,
      })}
      items={[
        {
          label: t('photos.makeCover'),
          icon: Star,
          isHidden: index === 0,
          onPress: () => movePhoto(0),
        },
        {
          label: t('photos.moveEarlier'),
          icon: ArrowLeft,
          isHidden: index < 2,
          onPress: () => movePhoto(index - 1),
        },
        {
          label: t('photos.moveLater'),
          icon: ArrowRight,
          isHidden: index === photos.length - 1,
          onPress: () => movePhoto(index + 1),
        },
        {
          label: t('photos.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () =>
            onChange(photos.filter(photo => photo !== photos[index])),
        },
      ]}
      onClose={onClose}
    />
  );
}
