import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { Button } from '../../components/Button/Button';
import { Text } from '../../components/Text/Text';
import type { ImportWarning, SkippedRow } from '../../types/api';
import { joinParts } from '../../utils/text';
import { getColumnName } from './labels';
import { useStyles } from './styles';

const INITIAL_ROW_NUMBER_COUNT = 12;
const ROW_NUMBER_PAGE_SIZE = 500;

export function SkippedRowEntry({ row }: { row: SkippedRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowName = t('spreadsheets.report.rowNumbers', {
    count: 1,
    numbers: row.rowNumber,
  });
  return (
    <View accessible style={styles.reportEntry}>
      <View style={styles.columnHeader}>
        <Text weight="semiBold" style={styles.shrinkingText}>
          {joinParts([row.sheetName, rowName])}
        </Text>
        <Badge
          tone="info"
          label={t(`spreadsheets.skipReasons.${row.reason}`)}
        />
      </View>
      <Text variant="label" color="textSecondary">
        {row.excerpt}
      </Text>
    </View>
  );
}

export function WarningEntry({ warning }: { warning: ImportWarning }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_NUMBER_COUNT);
  const { code, rowNumbers, sampleValue, sheetName } = warning;
  const count = rowNumbers.length;
  const nextPageSize = Math.min(count - visibleCount, ROW_NUMBER_PAGE_SIZE);
  const numbers = rowNumbers.slice(0, visibleCount).join(', ');

  return (
    <View style={styles.reportEntry}>
      <View style={styles.columnHeader}>
        <Text weight="semiBold" style={styles.shrinkingText}>
          {joinParts([sheetName, getColumnName(warning, t)])}
        </Text>
        <Badge
          tone={code === 'notes_truncated' ? 'danger' : 'pending'}
          label={t('spreadsheets.rowCount', { count })}
        />
      </View>
      <Text variant="label">
        {t(`spreadsheets.warnings.${code}`, { sampleValue })}
      </Text>
      <Text variant="label" color="textSecondary">
        {t('spreadsheets.report.rowNumbers', { count, numbers })}
      </Text>
      {nextPageSize > 0 && (
        <Button
          variant="plain"
          label={t('spreadsheets.report.showMore', { itemCount: nextPageSize })}
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
    </View>
  );
}
