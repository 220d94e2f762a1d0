import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/FormTextField';
import { useRedeemShareCode } from '../../hooks/useSharedCollections';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { createRedeemSchema } from '../../utils/shareCode';
import { styles } from './styles';

interface Props {
  onRedeemed: (ownerId: string) => void;
}

export function RedeemForm({ onRedeemed }: Props) {
  const { t } = useTranslation();
  const redemption = useRedeemShareCode();
  const form = useZodForm(createRedeemSchema(t('sharing.redeem.malformed')), {
    code: '',
  });
  const { submitForm, isSubmitting, errorMessage } = useSubmit(
    form,
    async ({ code }) => {
      const { ownerId } = await redemption.mutateAsync(code);
      Keyboard.dismiss();
      form.resetField('code');
      onRedeemed(ownerId);
    },
  );

  // Unlike the default handler, it does not flag a code that is half typed.
  function handleChangeText(text: string) {
    form.setValue('code', text);
    form.clearErrors();
  }

  return (
    <FormTextField
      form={form}
      name="code"
      label={t('sharing.redeem.label')}
      placeholder={t('sharing.redeem.placeholder')}
      errorMessage={form.formState.errors.code?.message ?? errorMessage}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onChangeText={handleChangeText}
      onSubmitEditing={submitForm}
      trailing={
        <View style={styles.fieldButton}>
          <Button
            label={t('sharing.redeem.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </View>
      }
    />
  );
}
