import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldSuffix } from './FieldSuffix';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** The number pad has no minus key, so an era switch sets the value's sign. */
export function YearField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { field } = useController({
    control: props.form.control,
    name: props.name,
  });
  const text: string = field.value;
  const sign = text.startsWith('-') ? '-' : '';
  const digits = text.slice(sign.length);
  return (
    <FormTextField
      inputMode="numeric"
      value={digits}
      onChangeText={typedText => field.onChange(sign + typedText)}
      trailing={
        <FieldSuffix
          text={t(sign ? 'piece.bc' : 'piece.ad')}
          label={t('piece.era')}
          onPress={() => field.onChange(sign ? digits : `-${digits}`)}
        />
      }
      {...props}
    />
  );
}
