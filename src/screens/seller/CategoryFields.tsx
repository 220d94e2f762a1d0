import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountryField } from '../../components/CountryField/CountryField';
import { ConditionField } from '../../components/Field/ConditionField';
import { FieldRow } from '../../components/Field/FieldRow';
import { FormTextField } from '../../components/Field/FormTextField';
import type { TextFieldProps } from '../../components/Field/TextField';
import { YearField } from '../../components/Field/YearField';
import { SplitRow } from '../../components/SplitRow/SplitRow';
import { Text } from '../../components/Text/Text';
import { type DetailName, hasDetail } from '../../utils/shopItemForm';
import type { ShopItemForm } from './types';

/** In the order in which the return key moves through them. */
const TEXT_FIELD_NAMES = [
  'denomination',
  'year',
  'catalogReference',
  'mintMark',
  'composition',
  'mintage',
  'weightGrams',
  'diameterMillimeters',
] as const;

type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** The optional fields that the selected category has. */
export function CategoryFields({ form }: { form: ShopItemForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const { field: country } = useController({ control, name: 'country' });
  const { field: condition } = useController({ control, name: 'condition' });
  const isShown = (name: DetailName) => hasDetail(category, name);
  const findNextName = (name: TextFieldName) =>
    TEXT_FIELD_NAMES.slice(TEXT_FIELD_NAMES.indexOf(name) + 1).find(isShown);
  const renderField = (name: TextFieldName, fieldProps: TextFieldProps) =>
    isShown(name) && (
      <FormTextField
        form={form}
        name={name}
        nextName={findNextName(name)}
        {...fieldProps}
      />
    );

  return (
    <>
      <SplitRow>
        <Text role="heading" variant="heading">
          {t('seller.editor.details')}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('common.optional')}
        </Text>
      </SplitRow>
      {renderField('denomination', {
        label: t('piece.fields.denomination'),
        placeholder: t('editor.examples.denomination'),
        autoCapitalize: 'none',
      })}
      {isShown('country') && (
        <FieldRow>
          <CountryField value={country.value} onChange={country.onChange} />
          <YearField
            form={form}
            name="year"
            nextName={findNextName('year')}
            label={t('piece.fields.year')}
          />
        </FieldRow>
      )}
      {isShown('condition') && (
        <ConditionField value={condition.value} onChange={condition.onChange} />
      )}
      <FieldRow>
        {renderField('catalogReference', {
          label: t('piece.fields.catalogReference'),
          autoCapitalize: 'characters',
          autoCorrect: false,
        })}
        {renderField('mintMark', {
          label: t('piece.fields.mintMark'),
          autoCorrect: false,
        })}
      </FieldRow>
      {isShown('composition') && (
        <FieldRow>
          {renderField('composition', { label: t('piece.fields.composition') })}
          {renderField('mintage', {
            label: t('shop.item.mintage'),
            inputMode: 'numeric',
          })}
        </FieldRow>
      )}
      {isShown('weightGrams') && (
        <FieldRow>
          {renderField('weightGrams', {
            label: t('seller.fields.weightGrams'),
            inputMode: 'decimal',
          })}
          {renderField('diameterMillimeters', {
            label: t('seller.fields.diameterMillimeters'),
            inputMode: 'decimal',
          })}
        </FieldRow>
      )}
    </>
  );
}
