import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Text } from '../../components/Text/Text';
import type { DisplayPhoto, DisplayPiece } from '../../types/piece';
import { CARD_SIZE } from './cardStyles';
import { ExportCard } from './ExportCard';
import { ExportPreview } from './ExportPreview';
import { ReducedPhotoNotice } from './ReducedPhotoNotice';
import { useExportPhoto } from './useExportPhoto';
import { useShareCapture } from './useShareCapture';

interface Props {
  piece: DisplayPiece;
  photo: DisplayPhoto | undefined;
  photoChooser: ReactNode;
  onBack: () => void;
}

export function ShareCardScreen({ piece, photo, photoChooser, onBack }: Props) {
  const { t } = useTranslation();
  const exportPhoto = useExportPhoto(photo);
  const { captureRef, shareCapture, isSharing } = useShareCapture(piece);
  return (
    <Screen
      title={t('collection.shareAsImage')}
      onBack={onBack}
      footer={
        <Button
          label={t('shareImage.shareCard')}
          icon={Share2}
          flexGrow={1}
          isDisabled={exportPhoto.isLoading}
          isLoading={isSharing}
          onPress={shareCapture}
        />
      }>
      <ScrollContent>
        {photo && <ReducedPhotoNotice exportPhoto={exportPhoto} />}
        <ExportPreview
          pixelSize={CARD_SIZE}
          isLoading={exportPhoto.isLoading}
          captureRef={captureRef}>
          <ExportCard piece={piece} photo={photo} exportPhoto={exportPhoto} />
        </ExportPreview>
        {photoChooser}
        <Text variant="label" color="textSecondary" align="center">
          {t('shareImage.cardPrivacy')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
