import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormTextFieldProps } from '../../components/Field/FormTextField';
import { PasswordField } from '../../components/Field/PasswordField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
