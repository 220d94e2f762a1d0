import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useShowError } from '../../hooks/useErrorMessage';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useReviewPieces } from '../../hooks/usePieces';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../store/hooks';
import {
  acceptSuggestions,
  addPiecesFromPhotos,
} from '../../store/thunks/suggestions';
import type { StackScreenProps } from '../../types/navigation';
import { getReviewStatus } from '../../utils/suggestions';
import { PermissionSheet } from '../common/PermissionSheet';
import { BatchProgress } from './BatchProgress';
import { ReviewCard } from './ReviewCard';
import { styles } from './styles';

const MAX_BATCH_SIZE = 50;

export function BatchUploadScreen({
  navigation,
}: StackScreenProps<'BatchUpload'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const showToast = useShowToast();
  const { user } = useSession();
  const { pickPhotos, deniedSource, dismissDenial } = usePhotoPicker();
  const pieces = useReviewPieces();
  const suggestedPieces = pieces.filter(
    piece => getReviewStatus(piece) === 'suggested',
  );

  const addition = useMutation({
    mutationFn: async () => {
      const photos = await pickPhotos('gallery', MAX_BATCH_SIZE);
      await dispatch(addPiecesFromPhotos(photos, user.defaultCurrency));
    },
    onError: showError,
  });

  const acceptance = useMutation({
    mutationFn: () => dispatch(acceptSuggestions(suggestedPieces)),
    onSuccess: () => showToast(t('batch.accepted')),
    onError: showError,
  });

  const footer = pieces.length > 0 && (
    <>
      <Button
        label={t('batch.addMore')}
        variant="secondary"
        flexGrow={1}
        isLoading={addition.isPending}
        onPress={addition.mutate}
      />
      <Button
        label={t('batch.acceptAll')}
        flexGrow={1}
        isDisabled={suggestedPieces.length === 0}
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
    </>
  );

  return (
    <Screen title={t('batch.title')} onBack={navigation.goBack} footer={footer}>
      <FlatList
        data={pieces}
        keyExtractor={piece => piece.id}
        renderItem={({ item }) => <ReviewCard piece={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          pieces.length > 0 ? <BatchProgress pieces={pieces} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Images}
            title={t('batch.emptyTitle')}
            message={t('batch.emptyMessage', { limit: MAX_BATCH_SIZE })}>
            <Button
              label={t('batch.choosePhotos')}
              isLoading={addition.isPending}
              onPress={addition.mutate}
            />
          </EmptyState>
        }
      />
      {deniedSource && (
        <PermissionSheet source={deniedSource} onClose={dismissDenial} />
      )}
    </Screen>
  );
}
