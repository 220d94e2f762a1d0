import { useMutation } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import FileDown from 'lucide-react-native/icons/file-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { TextField } from '../../components/Field/TextField';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Text } from '../../components/Text/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCollection } from '../../hooks/usePieces';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/thunks/session';
import type { StackScreenProps } from '../../types/navigation';
import { useStyles } from './styles';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { user } = useSession();
  const pieceCount = useCollection().newestFirst.length;
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({ mutationFn: () => dispatch(deleteAccount()) });
  const expectedWord = t('settings.deletion.word');
  return (
    <Screen
      title={t('settings.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <View style={styles.footerForm}>
          <TextField
            label={t('settings.deletion.prompt', { word: expectedWord })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            value={typedText}
            onChangeText={setTypedText}
          />
          <Button
            label={t('settings.deletion.confirm')}
            variant="destructive"
            isDisabled={typedText.trim().toUpperCase() !== expectedWord}
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </View>
      }>
      <ScrollContent>
        <Text color="textSecondary">
          {t('settings.deletion.message', { email: user.email })}
        </Text>
        <ListSection>
          {pieceCount > 0 && (
            <ListRow
              icon={Coins}
              iconBackground="dangerTint"
              label={t('settings.deletion.pieces', { count: pieceCount })}
            />
          )}
          <ListRow
            icon={Users}
            iconBackground="dangerTint"
            label={t('settings.deletion.sharing')}
          />
          <ListRow
            icon={ReceiptText}
            iconBackground="dangerTint"
            label={t('settings.deletion.orders')}
          />
          {user.role === 'seller' && (
            <ListRow
              icon={Store}
              iconBackground="dangerTint"
              label={t('settings.deletion.shopItems')}
            />
          )}
        </ListSection>
        {pieceCount > 0 && (
          <Banner
            icon={FileDown}
            tone="info"
            message={t('settings.deletion.exportFirst')}
            action={{
              label: t('settings.export'),
              onPress: () => navigation.navigate('Export'),
            }}
          />
        )}
      </ScrollContent>
      {deletion.error && (
        <ConfirmSheet
          isDestructive
          title={t('settings.deletion.failed')}
          message={getErrorMessage(deletion.error)}
          confirmLabel={t('common.retry')}
          onConfirm={deletion.mutate}
          onClose={deletion.reset}
        />
      )}
    </Screen>
  );
}
