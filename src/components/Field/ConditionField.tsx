import { useTranslation } from 'react-i18next';
import { type Condition, zCondition } from '../../types/api';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';
import { Field } from './Field';

interface Props {
  value: Condition | null;
  isEstimate?: boolean;
  /** Receives null when the selected grade is pressed again. */
  onChange: (value: Condition | null) => void;
}

export function ConditionField({ value, isEstimate, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('piece.fields.condition');
  return (
    <Field
      label={label}
      suggestionLabel={
        isEstimate && value
          ? t('piece.estimate', { condition: t(`piece.conditions.${value}`) })
          : undefined
      }>
      <SegmentedControl
        label={label}
        segments={zCondition.options.map(condition => ({
          value: condition,
          label: t(`piece.grades.${condition}`),
          accessibleLabel: t(`piece.conditions.${condition}`),
        }))}
        selectedValue={value}
        isSuggested={isEstimate}
        onSelect={condition => onChange(condition === value ? null : condition)}
      />
    </Field>
  );
}
