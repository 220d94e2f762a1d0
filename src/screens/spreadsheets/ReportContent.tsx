import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useLanguage } from '../../i18n/useLanguage';
import type { ImportResult } from '../../types/api';
import { formatPrice } from '../../utils/money';
import { HeroCard } from './HeroCard';
import { PagedSection } from './PagedSection';
import { SkippedRowEntry, WarningEntry } from './ReportEntries';
import { SkippedSheetsBanner } from './SkippedSheetsBanner';

export function ReportContent({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { importedCount, skippedRows, warnings } = result;

  return (
    <>
      <HeroCard
        icon={importedCount > 0 ? Check : FileX}
        title={t('spreadsheets.report.imported', { count: importedCount })}
        subtitle={result.fileName}
        chipLabels={result.investedTotals.map(({ amount, currency }) =>
          t('spreadsheets.report.invested', {
            amount: formatPrice(amount, currency, language),
          }),
        )}
      />
      <SkippedSheetsBanner sheetNames={result.skippedSheetNames} />
      <PagedSection
        title={t('spreadsheets.report.skippedRows', {
          count: skippedRows.length,
        })}
        items={skippedRows}
        renderItem={(row, index) => <SkippedRowEntry key={index} row={row} />}
      />
      <PagedSection
        title={t('spreadsheets.report.warnings')}
        items={warnings}
        renderItem={(warning, index) => (
          <WarningEntry key={index} warning={warning} />
        )}
      />
      {skippedRows.length === 0 && warnings.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('spreadsheets.report.cleanTitle')}
          message={t('spreadsheets.report.cleanMessage')}
        />
      )}
    </>
  );
}
