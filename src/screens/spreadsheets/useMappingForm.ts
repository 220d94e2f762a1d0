import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCreateImport } from '../../hooks/useImports';
import type { LocalFile } from '../../services/types';
import type { ImportPreview } from '../../types/api';
import type { StackScreenProps } from '../../types/navigation';
import {
  type MappedColumn,
  replaceColumn,
  toColumnMapping,
} from '../../utils/columnMapping';

export interface MappingFormProps {
  file: LocalFile;
  preview: ImportPreview;
  navigation: StackScreenProps<'ImportMapping'>['navigation'];
}

/** Holds the user's mapping, imports with it, and then opens the report. */
export function useMappingForm({
  file,
  preview,
  navigation,
}: MappingFormProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { mutation, uploadFraction } = useCreateImport();
  const [columns, setColumns] = useState<MappedColumn[]>(preview.columns);
  const [importId, setImportId] = useState(() => createUuid());

  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.replace('ImportReport', { importId });
    }
  }, [importId, mutation.isSuccess, navigation]);

  function changeColumn(column: MappedColumn) {
    setColumns(replaceColumn(columns, column));
    // The previous id could replay an import that used the previous mapping.
    setImportId(createUuid());
    mutation.reset();
  }

  async function submitImport({ allowDuplicate = false } = {}) {
    const columnMapping = columns.map(toColumnMapping);
    const outcomeMessage = await mutation
      .mutateAsync({ id: importId, file, columnMapping, allowDuplicate })
      .then(result =>
        t('spreadsheets.report.imported', { count: result.importedCount }),
      )
      .catch(getErrorMessage);
    if (!navigation.isFocused()) {
      showToast(outcomeMessage);
    }
  }

  return {
    columns,
    changeColumn,
    submitImport,
    uploadFraction,
    isSubmitting: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
