import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';

export function SkippedSheetsBanner({ sheetNames }: { sheetNames: string[] }) {
  const { t } = useTranslation();
  return (
    sheetNames.length > 0 && (
      <Banner
        tone="info"
        message={t('spreadsheets.skippedSheets', {
          count: sheetNames.length,
          names: sheetNames.join(', '),
        })}
      />
    )
  );
}
