import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { ScrollContent } from '../ScrollContent/ScrollContent';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            flexGrow={1}
            onPress={onClose}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            flexGrow={1}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }>
      <ScrollContent>
        <Text color="textSecondary">{message}</Text>
        {errorMessage !== undefined && (
          <Banner tone="danger" message={errorMessage} />
        )}
      </ScrollContent>
    </Sheet>
  );
}
