import Handshake from 'lucide-react-native/icons/handshake';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { FooterRow } from '../../components/FooterRow/FooterRow';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Text } from '../../components/Text/Text';
import { useCart } from '../../hooks/useCart';
import { useSubmitCheckout } from '../../hooks/useOrders';
import { useSession } from '../../hooks/useSession';
import { useSubmit, useZodForm } from '../../hooks/useZodForm';
import { hasErrorCode } from '../../services/api/errors';
import type {
  RootStackParamList,
  StackScreenProps,
} from '../../types/navigation';
import { calculateSubtotals, countOrders } from '../../utils/cart';
import {
  hasSameContact,
  orderFormSchema,
  toOrderFormValues,
} from '../../utils/orderForm';
import { CheckoutLines } from './CheckoutLines';
import { ContactFields } from './ContactFields';
import { EmptyCartScreen } from './EmptyCartScreen';
import { LeaveGuard } from './LeaveGuard';
import { useStyles } from './styles';
import { SubtotalRow } from './SubtotalRow';

type Confirmation = RootStackParamList['OrderConfirmation'];

export function CheckoutScreen({ navigation }: StackScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useSession();
  const { lines, hasConflicts, isRetry, lastContact } = useCart();
  const checkout = useSubmitCheckout();
  const scrollRef = useRef<ScrollView>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const form = useZodForm(
    orderFormSchema,
    toOrderFormValues(lastContact, user),
  );
  const { clearErrors } = form;
  const { isDirty } = form.formState;
  const { submitForm, isSubmitting, errorMessage } = useSubmit(
    form,
    async contact => {
      const orders = await checkout.mutateAsync(contact);
      setConfirmation({
        orderIds: orders.map(order => order.id),
        hasEarlierContact: !orders.every(order =>
          hasSameContact(order, contact),
        ),
      });
    },
  );

  // An effect, so that LeaveGuard has unmounted before the screen closes.
  useEffect(() => {
    if (confirmation) {
      navigation.popToTop();
      navigation.navigate('OrderConfirmation', confirmation);
    }
  }, [confirmation, navigation]);

  // The flagged lines at the top replace the request's general error message.
  useEffect(() => {
    if (hasConflicts) {
      clearErrors('root');
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [clearErrors, errorMessage, hasConflicts]);

  const ordersAction = hasErrorCode(checkout.error, 'open_order_limit_reached')
    ? {
        label: t('shop.orders.title'),
        onPress: () => navigation.navigate('Orders'),
      }
    : undefined;
  const isSending = isSubmitting || confirmation !== null;
  if (lines.length === 0 && !isSending) {
    return <EmptyCartScreen />;
  }

  const isUnconfirmed = isRetry && !isSending;
  const validLines = lines.filter(line => line.conflict === null);
  const orderCount = countOrders(validLines);
  return (
    <Screen
      title={t('shop.checkout.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {errorMessage !== undefined && (
            <FooterRow>
              <Banner
                tone="danger"
                message={errorMessage}
                action={ordersAction}
              />
            </FooterRow>
          )}
          <Button
            label={t(
              isUnconfirmed ? 'shop.checkout.sendAgain' : 'shop.checkout.send',
            )}
            flexGrow={1}
            isDisabled={hasConflicts}
            isLoading={isSending}
            onPress={submitForm}
          />
        </>
      }>
      <ScrollContent ref={scrollRef}>
        <CheckoutLines
          title={t('shop.conflicts.title')}
          lines={lines.filter(line => line.conflict !== null)}
        />
        {isUnconfirmed ? (
          <Banner tone="pending" message={t('shop.checkout.unconfirmed')} />
        ) : (
          <Banner
            icon={Handshake}
            tone="positive"
            message={t('shop.checkout.noPayment')}
          />
        )}
        <ContactFields form={form} />
        <CheckoutLines
          title={t('shop.checkout.summary')}
          lines={validLines}
          lastRow={
            <View style={styles.line}>
              <SubtotalRow subtotals={calculateSubtotals(validLines)} />
            </View>
          }
        />
        {orderCount > 1 && (
          <Text variant="label" color="textSecondary">
            {t('shop.checkout.split', { orderCount })}
          </Text>
        )}
      </ScrollContent>
      {confirmation === null && (
        <LeaveGuard hasChanges={isDirty} isSubmitting={isSubmitting} />
      )}
    </Screen>
  );
}
