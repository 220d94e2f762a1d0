import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useImportResult } from '../../hooks/useImports';
import type { StackScreenProps } from '../../types/navigation';
import { RequestErrorState } from '../common/RequestErrorState';
import { ReportContent } from './ReportContent';
import { UndoSheet } from './UndoSheet';

export function ImportReportScreen({
  navigation,
  route,
}: StackScreenProps<'ImportReport'>) {
  const { t } = useTranslation();
  const query = useImportResult(route.params.importId);
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const result = query.data;

  return (
    <Screen
      title={t('spreadsheets.report.title')}
      onBack={navigation.goBack}
      footer={
        result &&
        result.remainingCount > 0 && (
          <>
            <Button
              label={t('spreadsheets.undo.action')}
              variant="danger"
              flexGrow={1}
              onPress={() => setIsUndoOpen(true)}
            />
            <Button
              label={t('spreadsheets.report.viewCollection')}
              flexGrow={2}
              onPress={() => navigation.popTo('Tabs', { screen: 'Collection' })}
            />
          </>
        )
      }>
      <ScrollContent>
        {result && <ReportContent result={result} />}
        {query.isPending && <CardsSkeleton heights={[128, 176]} />}
        {query.isLoadingError && (
          <RequestErrorState error={query.error} onRetry={query.refetch} />
        )}
      </ScrollContent>
      {result && isUndoOpen && (
        <UndoSheet
          summary={result}
          onUndone={navigation.goBack}
          onClose={() => setIsUndoOpen(false)}
        />
      )}
    </Screen>
  );
}
