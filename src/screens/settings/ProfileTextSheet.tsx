import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/FormTextField';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Sheet } from '../../components/Sheet/Sheet';
import { useSession } from '../../hooks/useSession';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/thunks/settings';
import { displayNameField, watermarkTextField } from '../../utils/formFields';

const FIELDS = {
  displayName: {
    schema: z.object({ text: displayNameField }),
    inputProps: { autoCapitalize: 'words', autoComplete: 'name' },
  },
  watermarkText: {
    schema: z.object({ text: watermarkTextField }),
    inputProps: { autoComplete: 'off' },
  },
} as const;

interface Props {
  name: keyof typeof FIELDS;
  onClose: () => void;
}

export function ProfileTextSheet({ name, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const { schema, inputProps } = FIELDS[name];
  const form = useZodForm(schema, { text: user[name] });
  const { submitForm, isSubmitting, errorMessage } = useSubmit(
    form,
    async ({ text }) => {
      await dispatch(updateProfile({ [name]: text }));
      onClose();
    },
  );
  return (
    <Sheet
      title={t(`settings.${name}.title`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          flexGrow={1}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <FormTextField
          autoFocus
          autoCorrect={false}
          form={form}
          name="text"
          label={t(`settings.${name}.label`)}
          hint={t(`settings.${name}.hint`)}
          onSubmitEditing={submitForm}
          {...inputProps}
        />
        {errorMessage !== undefined && (
          <Banner tone="danger" message={errorMessage} />
        )}
      </ScrollContent>
    </Sheet>
  );
}
