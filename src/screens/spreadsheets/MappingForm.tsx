import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { FooterRow } from '../../components/FooterRow/FooterRow';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { hasErrorCode } from '../../services/api/errors';
import {
  hasIdentifyingColumn,
  hasUnresolvedAmbiguity,
} from '../../utils/columnMapping';
import { DiscardGuard } from '../common/DiscardGuard';
import { ColumnSections } from './ColumnSections';
import { type ColumnEdit, ColumnSheet } from './ColumnSheet';
import { HeroCard } from './HeroCard';
import { SkippedSheetsBanner } from './SkippedSheetsBanner';
import { UploadProgress } from './UploadProgress';
import { type MappingFormProps, useMappingForm } from './useMappingForm';

export function MappingForm({ file, preview, navigation }: MappingFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useMappingForm({ file, preview, navigation });
  const [columnEdit, setColumnEdit] = useState<ColumnEdit | null>(null);

  const isValid = hasIdentifyingColumn(form.columns);
  const isDuplicate = hasErrorCode(form.error, 'duplicate_import');
  const hasFailed = form.error !== null && !isDuplicate;

  function resolveAmbiguityOrSubmit() {
    const column = form.columns.find(hasUnresolvedAmbiguity);
    if (column) {
      setColumnEdit({ column, setting: 'format' });
    } else {
      form.submitImport();
    }
  }

  if (form.isSubmitting) {
    return (
      <Screen title={t('settings.import')} onBack={navigation.goBack}>
        <ScrollContent>
          <UploadProgress
            title={t('spreadsheets.progress.importingTitle', {
              count: preview.rowCount,
            })}
            fileName={file.name}
            uploadFraction={form.uploadFraction}
            processingMessage={t('spreadsheets.progress.importing')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('settings.import')}
      onBack={navigation.goBack}
      footer={
        <>
          {(hasFailed || !isValid) && (
            <FooterRow>
              <Banner
                tone="danger"
                message={
                  hasFailed
                    ? getErrorMessage(form.error)
                    : t('spreadsheets.mapping.needsDenomination')
                }
              />
            </FooterRow>
          )}
          <Button
            label={
              hasFailed
                ? t('common.retry')
                : t('spreadsheets.mapping.submit', { count: preview.rowCount })
            }
            flexGrow={1}
            isDisabled={!isValid}
            onPress={resolveAmbiguityOrSubmit}
          />
        </>
      }>
      <ScrollContent>
        <HeroCard
          icon={Columns3}
          title={t('spreadsheets.mapping.title')}
          subtitle={file.name}
          chipLabels={[
            t('spreadsheets.rowCount', { count: preview.rowCount }),
            t('spreadsheets.columnCount', { count: form.columns.length }),
          ]}
        />
        <SkippedSheetsBanner sheetNames={preview.skippedSheetNames} />
        <ColumnSections columns={form.columns} onEdit={setColumnEdit} />
      </ScrollContent>
      {columnEdit && (
        <ColumnSheet
          {...columnEdit}
          onChange={form.changeColumn}
          onClose={() => setColumnEdit(null)}
        />
      )}
      {isDuplicate && (
        <ConfirmSheet
          title={t('spreadsheets.duplicate.title')}
          message={t('spreadsheets.duplicate.message')}
          confirmLabel={t('spreadsheets.duplicate.confirm')}
          onConfirm={() => form.submitImport({ allowDuplicate: true })}
          onClose={form.clearError}
        />
      )}
      <DiscardGuard hasChanges={form.columns !== preview.columns} />
    </Screen>
  );
}
