import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { zDateOrder, zDecimalSeparator } from '../../types/api';
import {
  type Ambiguity,
  interpretAmount,
  interpretDate,
  type MappedColumn,
} from '../../utils/columnMapping';
import { ChoiceCard } from './ChoiceCard';
import { getColumnName } from './labels';

interface Props {
  column: MappedColumn;
  ambiguity: Ambiguity;
  onChange: (column: MappedColumn) => void;
  onClose: () => void;
}

/** Asks for a column's format by showing both readings of one of its values. */
export function AmbiguitySheet({
  column,
  ambiguity: { option, text },
  onChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const choices =
    option === 'dateOrder'
      ? zDateOrder.options.map(format => ({
          format,
          label: interpretDate(text, format, language),
        }))
      : zDecimalSeparator.options.map(format => ({
          format,
          label: interpretAmount(text, format, language),
        }));

  return (
    <Sheet
      title={t(`spreadsheets.ambiguity.${option}.question`, { text })}
      onClose={onClose}>
      <ScrollContent>
        <Text color="textSecondary">
          {t('spreadsheets.ambiguity.message', {
            column: getColumnName(column, t),
          })}
        </Text>
        {choices.map(({ format, label }) => (
          <ChoiceCard
            key={format}
            label={label}
            description={t(`spreadsheets.formatHints.${format}`)}
            isSelected={column[option] === format}
            onSelect={() => {
              onClose();
              onChange({ ...column, [option]: format });
            }}
          />
        ))}
      </ScrollContent>
    </Sheet>
  );
}
