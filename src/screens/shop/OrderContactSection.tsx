import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useServices } from '../../hooks/useServices';
import type { Order } from '../../types/api';
import {
  buildMailUrl,
  buildPhoneUrl,
  type OrderParty,
} from '../../utils/orders';

interface Props {
  order: Order;
  party: OrderParty;
}

/** The buyer's details. For the seller, they open the mail or the phone app. */
export function OrderContactSection({ order, party }: Props) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const { number, contactName, contactEmail, contactPhone, message } = order;
  const isSeller = party === 'seller';
  const subject = t('seller.orders.mailSubject', { number });

  /** A device without an app for `url` copies `address` instead. */
  function openUrl(url: string, address: string) {
    Linking.openURL(url).catch(() => {
      clipboard.writeText(address);
      showToast(t('seller.orders.addressCopied', { address }));
    });
  }

  return (
    <ListSection title={t(`shop.orders.contactTitles.${party}`)}>
      <ListRow
        leading={<Avatar name={contactName} size={34} />}
        label={contactName}
      />
      <ListRow
        icon={Mail}
        iconBackground="violetTint"
        label={t(isSeller ? 'seller.orders.sendEmail' : 'common.email')}
        description={contactEmail}
        trailing={null}
        onPress={
          isSeller
            ? () => openUrl(buildMailUrl(contactEmail, subject), contactEmail)
            : undefined
        }
      />
      {contactPhone !== null && (
        <ListRow
          icon={Phone}
          iconBackground="accentTint"
          label={t(isSeller ? 'seller.orders.call' : 'shop.checkout.phone')}
          description={contactPhone}
          trailing={null}
          onPress={
            isSeller
              ? () => openUrl(buildPhoneUrl(contactPhone), contactPhone)
              : undefined
          }
        />
      )}
      {message !== '' && (
        <ListRow
          icon={MessageSquare}
          iconBackground="cyanTint"
          label={t('shop.checkout.message')}
          description={message}
        />
      )}
    </ListSection>
  );
}
