import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PasswordField } from '../../components/Field/PasswordField';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import { changePassword } from '../../store/thunks/password';
import type { StackScreenProps } from '../../types/navigation';
import { newPasswordField } from '../../utils/formFields';
import { AuthForm } from './AuthForm';
import { NewPasswordField } from './NewPasswordField';

const schema = z.object({
  currentPassword: z.string().min(1),
  newPassword: newPasswordField,
});

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const form = useZodForm(schema, { currentPassword: '', newPassword: '' });

  async function savePassword(values: z.output<typeof schema>) {
    await dispatch(changePassword(values));
    showToast(t('auth.passwordChanged'));
    navigation.goBack();
  }

  const submission = useSubmit(form, savePassword, {
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
  });
  return (
    <AuthForm
      title={t('auth.changePassword')}
      subtitle={t('auth.changePasswordSubtitle')}
      submitLabel={t('auth.savePassword')}
      submission={submission}>
      <PasswordField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        label={t('auth.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
