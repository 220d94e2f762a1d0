import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';

interface Props {
  title: string;
  fileName: string;
  uploadFraction: number;
  /** What the server does once it has the whole file. */
  processingMessage: string;
}

export function UploadProgress({
  title,
  fileName,
  uploadFraction,
  processingMessage,
}: Props) {
  const { t } = useTranslation();
  const uploadMessage = t('spreadsheets.progress.uploading');
  return (
    <EmptyState icon={FileSpreadsheet} title={title} message={fileName}>
      <ProgressBar label={uploadMessage} fraction={uploadFraction} />
      <Banner
        isLoading
        message={uploadFraction < 1 ? uploadMessage : processingMessage}
      />
    </EmptyState>
  );
}
