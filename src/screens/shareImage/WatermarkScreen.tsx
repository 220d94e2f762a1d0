import Send from 'lucide-react-native/icons/send';
import Stamp from 'lucide-react-native/icons/stamp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Text } from '../../components/Text/Text';
import { useSession } from '../../hooks/useSession';
import type { DisplayPhoto, DisplayPiece } from '../../types/piece';
import { getExportSize } from '../../utils/imageExport';
import { getMediumSize } from '../../utils/renditions';
import { RequestErrorState } from '../common/RequestErrorState';
import { ProfileTextSheet } from '../settings/ProfileTextSheet';
import { ExportPreview } from './ExportPreview';
import { ReducedPhotoNotice } from './ReducedPhotoNotice';
import { useExportPhoto } from './useExportPhoto';
import { useShareCapture } from './useShareCapture';
import { WatermarkedPhoto } from './WatermarkedPhoto';

interface Props {
  piece: DisplayPiece;
  photo: DisplayPhoto;
  photoChooser: ReactNode;
  onBack: () => void;
}

export function WatermarkScreen({ piece, photo, photoChooser, onBack }: Props) {
  const { t } = useTranslation();
  const { watermarkText } = useSession().user;
  const hasText = watermarkText !== '';
  const [isEditingText, setIsEditingText] = useState(!hasText);
  const exportPhoto = useExportPhoto(photo);
  const { captureRef, shareCapture, isSharing } = useShareCapture(piece);
  const { rendition } = exportPhoto;
  const title = t('shareImage.watermarkTitle');
  const editText = () => setIsEditingText(true);

  // A thumbnail is cropped, and too small to be sent as the photo.
  if (rendition === null || rendition === 'thumb') {
    return (
      <Screen title={title} onBack={onBack}>
        <ScrollContent>
          <RequestErrorState
            error={exportPhoto.downloadError}
            onRetry={exportPhoto.retryDownload}
          />
          {photoChooser}
        </ScrollContent>
      </Screen>
    );
  }

  const pixelSize = getExportSize(
    rendition === 'full' ? photo : getMediumSize(photo),
  );
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        hasText ? (
          <Button
            label={t('shareImage.sendPhoto')}
            icon={Send}
            flexGrow={1}
            isDisabled={exportPhoto.isLoading}
            isLoading={isSharing}
            onPress={shareCapture}
          />
        ) : (
          <Button
            label={t('shareImage.addWatermark')}
            icon={Stamp}
            flexGrow={1}
            onPress={editText}
          />
        )
      }>
      <ScrollContent>
        <ReducedPhotoNotice exportPhoto={exportPhoto} />
        <ExportPreview
          pixelSize={pixelSize}
          isLoading={exportPhoto.isLoading}
          captureRef={captureRef}>
          <WatermarkedPhoto
            exportPhoto={exportPhoto}
            pixelSize={pixelSize}
            text={watermarkText}
          />
        </ExportPreview>
        {photoChooser}
        <ListSection>
          <ListRow
            icon={Stamp}
            iconBackground="violetTint"
            label={t('settings.watermarkText.title')}
            value={watermarkText || t('settings.notSet')}
            onPress={editText}
          />
        </ListSection>
        <Text variant="label" color="textSecondary" align="center">
          {t('shareImage.photoPrivacy')}
        </Text>
      </ScrollContent>
      {isEditingText && (
        <ProfileTextSheet
          name="watermarkText"
          onClose={() => setIsEditingText(false)}
        />
      )}
    </Screen>
  );
}
