import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { FooterRow } from '../../components/FooterRow/FooterRow';

interface Props {
  isSaving: boolean;
  /** The index of the photo whose upload is running or has failed. */
  uploadIndex: number | null;
  photoCount: number;
  errorMessage: string | undefined;
}

/** The progress or the failure of a save, above the editor's buttons. */
export function SaveStatus({
  isSaving,
  uploadIndex,
  photoCount,
  errorMessage,
}: Props) {
  const { t } = useTranslation();
  const position = uploadIndex === null ? null : uploadIndex + 1;

  if (isSaving && position !== null) {
    return (
      <FooterRow>
        <Banner
          isLoading
          tone="positive"
          message={t('seller.editor.uploading', {
            position,
            total: photoCount,
          })}
        />
      </FooterRow>
    );
  }
  if (!isSaving && errorMessage !== undefined) {
    return (
      <FooterRow>
        <Banner
          tone="danger"
          message={
            position === null
              ? errorMessage
              : t('seller.editor.uploadFailed', {
                  position,
                  reason: errorMessage,
                })
          }
        />
      </FooterRow>
    );
  }
  return null;
}
