import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../CurrencySheet/CurrencySheet';
import { FieldSuffix } from './FieldSuffix';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface Props<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  currency: string;
  onCurrencyChange: (currency: string) => void;
}

export function MoneyField<Values extends FieldValues, Output>({
  currency,
  onCurrencyChange,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FormTextField
        inputMode="decimal"
        trailing={
          <FieldSuffix
            text={currency}
            label={t('piece.fields.currency')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        {...fieldProps}
      />
      {isSheetOpen && (
        <CurrencySheet
          selectedCode={currency}
          onSelect={onCurrencyChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
