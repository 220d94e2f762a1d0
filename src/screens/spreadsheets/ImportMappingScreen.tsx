import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useImportPreview } from '../../hooks/useImports';
import { isRejection } from '../../services/api/errors';
import type { StackScreenProps } from '../../types/navigation';
import { RequestErrorState } from '../common/RequestErrorState';
import { ChooseFileButton } from './ChooseFileButton';
import { MappingForm } from './MappingForm';
import { UploadProgress } from './UploadProgress';

export function ImportMappingScreen({
  navigation,
  route,
}: StackScreenProps<'ImportMapping'>) {
  const { file } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { query, uploadFraction } = useImportPreview(file);

  if (query.data) {
    return (
      <MappingForm file={file} preview={query.data} navigation={navigation} />
    );
  }

  function renderState() {
    if (query.isPending) {
      return (
        <UploadProgress
          title={t('spreadsheets.progress.readingTitle')}
          fileName={file.name}
          uploadFraction={uploadFraction}
          processingMessage={t('spreadsheets.progress.reading')}
        />
      );
    }
    if (isRejection(query.error)) {
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('spreadsheets.rejectedTitle')}
          message={getErrorMessage(query.error)}>
          <ChooseFileButton
            label={t('spreadsheets.chooseAnotherFile')}
            onPick={newFile => navigation.setParams({ file: newFile })}
          />
        </EmptyState>
      );
    }
    return <RequestErrorState error={query.error} onRetry={query.refetch} />;
  }

  return (
    <Screen title={t('settings.import')} onBack={navigation.goBack}>
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
