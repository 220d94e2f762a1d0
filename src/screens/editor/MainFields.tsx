import { useEffect } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountryField } from '../../components/CountryField/CountryField';
import { ConditionField } from '../../components/Field/ConditionField';
import { FieldRow } from '../../components/Field/FieldRow';
import { FormTextField } from '../../components/Field/FormTextField';
import { MoneyField } from '../../components/Field/MoneyField';
import { YearField } from '../../components/Field/YearField';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { zPieceType } from '../../types/api';
import type { PieceFormValues } from '../../types/draft';
import { DuplicateNotice } from './DuplicateNotice';
import type { PieceForm } from './types';

interface Props {
  form: PieceForm;
  pieceId: string | undefined;
  suggestedValues: Partial<PieceFormValues>;
}

export function MainFields({ form, pieceId, suggestedValues }: Props) {
  const { t } = useTranslation();
  const { control, getFieldState, trigger } = form;
  const [denomination, year, title, photos] = useWatch({
    control,
    name: ['denomination', 'year', 'title', 'photos'],
  });
  const { field: country } = useController({ control, name: 'country' });
  const { field: currency } = useController({ control, name: 'currency' });

  // A title or a photo also resolves the error of an empty denomination.
  useEffect(() => {
    if (getFieldState('denomination').invalid) {
      trigger('denomination');
    }
  }, [getFieldState, trigger, title, photos.length]);

  const getSuggestionLabel = (isSuggested: boolean) =>
    isSuggested ? t('editor.suggested') : undefined;
  const priceProps = {
    form,
    placeholder: t('common.optional'),
    currency: currency.value,
    onCurrencyChange: currency.onChange,
  };
  return (
    <>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            label={t('piece.fields.type')}
            segments={zPieceType.options.map(value => ({
              value,
              label: t(`piece.types.${value}`),
            }))}
            selectedValue={field.value}
            onSelect={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="denomination"
        nextName="year"
        label={t('piece.fields.denomination')}
        placeholder={t('editor.examples.denomination')}
        autoCapitalize="none"
        suggestionLabel={getSuggestionLabel(
          denomination === suggestedValues.denomination,
        )}
      />
      <FieldRow>
        <CountryField
          value={country.value}
          suggestionLabel={getSuggestionLabel(
            country.value.name === suggestedValues.country?.name,
          )}
          onChange={country.onChange}
        />
        <YearField
          form={form}
          name="year"
          label={t('piece.fields.year')}
          placeholder={t('editor.examples.year')}
          suggestionLabel={getSuggestionLabel(year === suggestedValues.year)}
        />
      </FieldRow>
      <DuplicateNotice
        pieceId={pieceId}
        values={{ country: country.value, denomination, year }}
      />
      <Controller
        control={control}
        name="condition"
        render={({ field }) => (
          <ConditionField
            value={field.value}
            isEstimate={field.value === suggestedValues.condition}
            onChange={field.onChange}
          />
        )}
      />
      <FieldRow>
        <MoneyField
          {...priceProps}
          isPrivate
          name="pricePaid"
          label={t('piece.fields.pricePaid')}
        />
        <MoneyField
          {...priceProps}
          name="sellingPrice"
          label={t('piece.fields.sellingPrice')}
        />
      </FieldRow>
    </>
  );
}
