import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { MenuSheet } from '../../components/MenuSheet/MenuSheet';
import { PieceFacts } from '../../components/PieceFacts/PieceFacts';
import { PiecePlaceholder } from '../../components/PieceImage/PiecePlaceholder';
import { usePiece } from '../../hooks/usePieces';
import type { StackScreenProps } from '../../types/navigation';
import { getPieceName } from '../../utils/pieceLabels';
import { StageScreen } from '../common/PhotoStage/StageScreen';
import { usePhotoIndex } from '../common/PhotoStage/usePhotoIndex';
import { RemovedPieceScreen } from '../common/RemovedPieceScreen';
import { DeletePieceSheet } from './DeletePieceSheet';
import { PieceNotices } from './PieceNotices';

export function PieceDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PieceDetail'>) {
  const { t } = useTranslation();
  const { pieceId } = route.params;
  const piece = usePiece(pieceId);
  const [photoIndex, setPhotoIndex] = usePhotoIndex(piece?.photos.length ?? 0);
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'share' | 'delete' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);

  if (!piece) {
    return (
      <RemovedPieceScreen
        icon={Trash}
        title={t('collection.pieceGoneTitle')}
        message={t('collection.pieceGoneMessage')}
      />
    );
  }

  const name = getPieceName(piece, t);
  const shareImage = (mode: 'card' | 'watermark') =>
    navigation.navigate('ShareImage', { mode, pieceId, photoIndex });
  const openEditor = (mode: 'edit' | 'duplicate') =>
    navigation.navigate('PieceEditor', { mode, pieceId });

  return (
    <>
      <StageScreen
        title={name}
        photos={piece.photos}
        scope="own"
        photoIndex={photoIndex}
        onPhotoIndexChange={setPhotoIndex}
        renderFallback={size => (
          <PiecePlaceholder
            type={piece.type}
            denomination={piece.denomination}
            size={size}
          />
        )}
        headerAction={
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            variant="stage"
            onPress={() => setOpenSheet('menu')}
          />
        }
        footer={
          <>
            <Button
              label={t('common.edit')}
              icon={Pencil}
              variant="secondary"
              flexGrow={1}
              onPress={() => openEditor('edit')}
            />
            <Button
              label={t('common.share')}
              icon={Share2}
              flexGrow={1}
              onPress={() => setOpenSheet('share')}
            />
          </>
        }>
        <PieceFacts piece={piece} notices={<PieceNotices piece={piece} />} />
      </StageScreen>
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            {
              label: t('collection.duplicate'),
              description: t('collection.duplicateHint'),
              icon: Copy,
              onPress: () => openEditor('duplicate'),
            },
            {
              label: t('collection.deletePiece'),
              icon: Trash,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'share' && (
        <MenuSheet
          title={t('common.share')}
          items={[
            {
              label: t('collection.shareAsImage'),
              description: t('collection.shareAsImageHint'),
              icon: ImageIcon,
              onPress: () => shareImage('card'),
            },
            {
              label: t('collection.sendWithWatermark'),
              description: t('collection.sendWithWatermarkHint'),
              icon: Stamp,
              isHidden: piece.photos.length === 0,
              onPress: () => shareImage('watermark'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeletePieceSheet
          piece={piece}
          onDeleted={navigation.goBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
