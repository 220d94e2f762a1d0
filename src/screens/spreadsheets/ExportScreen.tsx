import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FooterRow } from '../../components/FooterRow/FooterRow';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { UnsentEditsError, useExport } from '../../hooks/useExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCollection, useCollectionStatus } from '../../hooks/usePieces';
import type { ExportFormat } from '../../services/api/spreadsheets';
import type { StackScreenProps } from '../../types/navigation';
import { RequestErrorState } from '../common/RequestErrorState';
import { ExportOptions } from './ExportOptions';

export function ExportScreen({ navigation }: StackScreenProps<'Export'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const pieceCount = useCollection().newestFirst.length;
  const isEmpty = useCollectionStatus() === 'ready' && pieceCount === 0;
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const { mutate: exportCollection, isPending, error, reset } = useExport();
  const hasUnsentEdits = error instanceof UnsentEditsError;

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState
          icon={FileDown}
          title={t('spreadsheets.export.emptyTitle')}
          message={t('spreadsheets.export.emptyMessage')}>
          <Button
            label={t('spreadsheets.export.addPiece')}
            onPress={() =>
              navigation.navigate('PieceEditor', { mode: 'create' })
            }
          />
        </EmptyState>
      );
    }
    if (!isOnline) {
      return <RequestErrorState error={error} onRetry={reset} />;
    }
    return (
      <ExportOptions
        selectedFormat={format}
        isDisabled={isPending}
        onSelect={setFormat}
      />
    );
  }

  return (
    <Screen
      title={t('settings.export')}
      onBack={navigation.goBack}
      footer={
        isOnline &&
        !isEmpty && (
          <>
            {error && !hasUnsentEdits && (
              <FooterRow>
                <Banner tone="danger" message={getErrorMessage(error)} />
              </FooterRow>
            )}
            <Button
              label={t(
                isPending
                  ? 'spreadsheets.export.preparing'
                  : 'spreadsheets.export.submit',
              )}
              flexGrow={1}
              isLoading={isPending}
              onPress={() => exportCollection({ format })}
            />
          </>
        )
      }>
      <ScrollContent>{renderContent()}</ScrollContent>
      {hasUnsentEdits && (
        <ConfirmSheet
          title={t('spreadsheets.export.unsentTitle')}
          message={t('spreadsheets.export.unsentMessage', {
            count: error.pieceCount,
          })}
          confirmLabel={t('spreadsheets.export.submitAnyway')}
          onConfirm={() => exportCollection({ format, allowUnsentEdits: true })}
          onClose={reset}
        />
      )}
    </Screen>
  );
}
