import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button/Button';
import { EmailField } from '../../components/Field/EmailField';
import { PasswordField } from '../../components/Field/PasswordField';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/thunks/session';
import type { StackScreenProps } from '../../types/navigation';
import { emailField } from '../../utils/formFields';
import { AuthForm } from './AuthForm';

const schema = z.object({ email: emailField, password: z.string().min(1) });

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { email: '', password: '' });
  const submission = useSubmit(form, values => dispatch(signIn(values)));
  return (
    <AuthForm
      title={t('auth.signInTitle')}
      subtitle={t('auth.signInSubtitle')}
      submitLabel={t('auth.signIn')}
      submission={submission}
      secondaryContent={
        <Button
          label={t('auth.forgotPassword')}
          variant="plain"
          onPress={() =>
            navigation.navigate('ResetPassword', {
              email: form.getValues('email'),
            })
          }
        />
      }>
      <EmailField
        form={form}
        name="email"
        nextName="password"
        textContentType="username"
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
