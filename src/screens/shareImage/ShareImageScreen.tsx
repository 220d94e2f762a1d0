import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { usePiece } from '../../hooks/usePieces';
import type { StackScreenProps } from '../../types/navigation';
import { RemovedPieceScreen } from '../common/RemovedPieceScreen';
import { PhotoChooser } from './PhotoChooser';
import { ShareCardScreen } from './ShareCardScreen';
import { WatermarkScreen } from './WatermarkScreen';

export function ShareImageScreen({
  navigation,
  route,
}: StackScreenProps<'ShareImage'>) {
  const { t } = useTranslation();
  const { mode, pieceId } = route.params;
  // Another device can remove the piece or its photos at any time.
  const piece = usePiece(pieceId);
  const photos = piece?.photos ?? [];
  const selectedIndex = Math.min(route.params.photoIndex, photos.length - 1);
  const photo = photos[selectedIndex];
  const commonProps = {
    onBack: navigation.goBack,
    photoChooser: photos.length > 1 && (
      <PhotoChooser
        photos={photos}
        selectedIndex={selectedIndex}
        onSelect={photoIndex => navigation.setParams({ photoIndex })}
      />
    ),
  };

  if (piece && mode === 'card') {
    return <ShareCardScreen piece={piece} photo={photo} {...commonProps} />;
  }
  if (piece && photo) {
    return <WatermarkScreen piece={piece} photo={photo} {...commonProps} />;
  }
  return (
    <RemovedPieceScreen
      icon={ImageOff}
      title={t('shareImage.removedTitle')}
      message={t('shareImage.removedMessage')}
    />
  );
}
