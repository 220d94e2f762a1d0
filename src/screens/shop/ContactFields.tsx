import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { EmailField } from '../../components/Field/EmailField';
import { FormTextField } from '../../components/Field/FormTextField';
import type { OrderContact } from '../../types/cart';
import type { OrderFormValues } from '../../utils/orderForm';
import { useStyles } from './styles';

interface Props {
  form: UseFormReturn<OrderFormValues, unknown, OrderContact>;
}

export function ContactFields({ form }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.form}>
      <FormTextField
        form={form}
        name="contactName"
        nextName="contactEmail"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField form={form} name="contactEmail" nextName="contactPhone" />
      <FormTextField
        form={form}
        name="contactPhone"
        nextName="message"
        label={t('shop.checkout.phone')}
        placeholder={t('common.optional')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        multiline
        form={form}
        name="message"
        label={t('shop.checkout.message')}
        placeholder={t('shop.checkout.messagePlaceholder')}
      />
    </Card>
  );
}
