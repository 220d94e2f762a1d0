import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button/Button';
import { EmailField } from '../../components/Field/EmailField';
import { FormTextField } from '../../components/Field/FormTextField';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useShowError } from '../../hooks/useErrorMessage';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import {
  requestPasswordReset,
  resetPassword,
} from '../../store/thunks/password';
import type { StackScreenProps } from '../../types/navigation';
import { emailField, newPasswordField } from '../../utils/formFields';
import { AuthForm } from './AuthForm';
import { NewPasswordField } from './NewPasswordField';

const emailSchema = z.object({ email: emailField });
const codeSchema = z.object({
  resetCode: z.string().trim().min(1),
  password: newPasswordField,
});

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

function EmailStep({ initialEmail, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(emailSchema, { email: initialEmail });
  const submission = useSubmit(form, async ({ email }) => {
    await dispatch(requestPasswordReset(email));
    onSent(email);
  });
  return (
    <AuthForm
      title={t('auth.resetTitle')}
      subtitle={t('auth.resetSubtitle')}
      submitLabel={t('auth.sendCode')}
      submission={submission}>
      <EmailField
        form={form}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}

function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const [isResending, setIsResending] = useState(false);
  const form = useZodForm(codeSchema, { resetCode: '', password: '' });
  const submission = useSubmit(
    form,
    values => dispatch(resetPassword({ ...values, email })),
    { fieldsByErrorCode: { invalid_reset_code: 'resetCode' } },
  );

  async function resendCode() {
    setIsResending(true);
    await dispatch(requestPasswordReset(email)).then(
      () => showToast(t('auth.codeResent')),
      showError,
    );
    setIsResending(false);
  }

  return (
    <AuthForm
      title={t('auth.codeTitle')}
      subtitle={t('auth.codeSubtitle', { email })}
      submitLabel={t('auth.savePassword')}
      submission={submission}
      secondaryContent={
        <Button
          label={t('auth.resendCode')}
          variant="plain"
          isLoading={isResending}
          onPress={resendCode}
        />
      }>
      <FormTextField
        form={form}
        name="resetCode"
        nextName="password"
        label={t('auth.code')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}

export function ResetPasswordScreen({
  route,
}: StackScreenProps<'ResetPassword'>) {
  const [recipient, setRecipient] = useState<string | null>(null);
  return recipient === null ? (
    <EmailStep initialEmail={route.params.email} onSent={setRecipient} />
  ) : (
    <CodeStep email={recipient} />
  );
}
