import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/Field/FieldRow';
import { FormTextField } from '../../components/Field/FormTextField';
import { MoneyField } from '../../components/Field/MoneyField';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { zShopCategory } from '../../types/api';
import type { ShopItemForm } from './types';

/** The fields that every category has. */
export function OfferFields({ form }: { form: ShopItemForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <>
      <SegmentedControl
        label={t('seller.fields.category')}
        segments={zShopCategory.options.map(value => ({
          value,
          label: t(`shop.categories.${value}`),
        }))}
        selectedValue={category.value}
        onSelect={category.onChange}
      />
      <FormTextField
        form={form}
        name="title"
        nextName="price"
        label={t('piece.fields.title')}
        placeholder={t(`seller.titleExamples.${category.value}`)}
      />
      <FieldRow>
        <MoneyField
          form={form}
          name="price"
          nextName="stock"
          label={t('seller.fields.price')}
          currency={currency.value}
          onCurrencyChange={currency.onChange}
        />
        <FormTextField
          form={form}
          name="stock"
          nextName="description"
          label={t('seller.fields.stock')}
          hint={t('seller.fields.stockHint')}
          inputMode="numeric"
        />
      </FieldRow>
      <FormTextField
        multiline
        form={form}
        name="description"
        label={t('seller.fields.description')}
        placeholder={t('seller.fields.descriptionPlaceholder')}
      />
    </>
  );
}
