import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner/Banner';
import { EmailField } from '../../components/Field/EmailField';
import { FormTextField } from '../../components/Field/FormTextField';
import { useServices } from '../../hooks/useServices';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch } from '../../store/hooks';
import { signUp } from '../../store/thunks/session';
import { DEFAULT_CURRENCY } from '../../utils/currencies';
import {
  displayNameField,
  emailField,
  newPasswordField,
} from '../../utils/formFields';
import { AuthForm } from './AuthForm';
import { NewPasswordField } from './NewPasswordField';

const schema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { displayName: '', email: '', password: '' });
  const defaultCurrency = locale.getCurrencyCode() ?? DEFAULT_CURRENCY;
  const submission = useSubmit(
    form,
    values => dispatch(signUp({ ...values, language, defaultCurrency })),
    { fieldsByErrorCode: { email_taken: 'email' } },
  );
  return (
    <AuthForm
      title={t('auth.signUpTitle')}
      subtitle={t('auth.signUpSubtitle')}
      submitLabel={t('auth.createAccount')}
      submission={submission}
      secondaryContent={
        <Banner icon={Lock} tone="positive" message={t('auth.privacyNote')} />
      }>
      <FormTextField
        form={form}
        name="displayName"
        nextName="email"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField
        form={form}
        name="email"
        nextName="password"
        textContentType="username"
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
