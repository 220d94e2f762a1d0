import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import type { ExportPhoto } from './useExportPhoto';

/** Says that the image is made without the photo's full file. */
export function ReducedPhotoNotice({
  exportPhoto: { rendition, retryDownload },
}: {
  exportPhoto: ExportPhoto;
}) {
  const { t } = useTranslation();
  return rendition === 'full' ? null : (
    <Banner
      tone="pending"
      message={t(
        rendition ? 'shareImage.reducedPhoto' : 'shareImage.missingPhoto',
      )}
      action={{ label: t('common.retry'), onPress: retryDownload }}
    />
  );
}
