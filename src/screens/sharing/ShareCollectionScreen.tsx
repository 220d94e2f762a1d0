import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { ShareCodeCard } from '../../components/ShareCodeCard/ShareCodeCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useShowError } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useShareCode } from '../../hooks/useShareCode';
import { radius } from '../../styles';
import type { StackScreenProps } from '../../types/navigation';
import { formatShareCode } from '../../utils/shareCode';
import { RequestErrorState } from '../common/RequestErrorState';
import { ShareCodeActions } from './ShareCodeActions';
import { styles } from './styles';
import { ViewerSection } from './ViewerSection';
import { VisibilitySection } from './VisibilitySection';

export function ShareCollectionScreen({
  navigation,
}: StackScreenProps<'ShareCollection'>) {
  const { t } = useTranslation();
  const { clipboard, shareSheet } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const isOnline = useIsOnline();
  const { data: shareCode, error, refetch } = useShareCode();

  function copyCode(code: string) {
    clipboard.writeText(code);
    showToast(t('sharing.code.copied'));
  }

  function sendCode(code: string) {
    shareSheet
      .shareText(
        t('sharing.code.invitation', { code: formatShareCode(code, '-') }),
      )
      .catch(showError);
  }

  if (!isOnline || !shareCode) {
    return (
      <Screen title={t('collection.share')} onBack={navigation.goBack}>
        <ScrollContent>
          {!isOnline || error ? (
            <RequestErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton style={styles.column}>
              <SkeletonBlock height={172} borderRadius={radius.card} />
              <SkeletonBlock height={16} width="40%" />
              <SkeletonBlock height={228} borderRadius={radius.card} />
            </Skeleton>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const activeCode = shareCode.code;
  return (
    <Screen
      title={t('collection.share')}
      onBack={navigation.goBack}
      footer={<ShareCodeActions shareCode={shareCode} />}>
      {/* The key scrolls back to the top, where a new code appears. */}
      <ScrollContent key={activeCode}>
        {activeCode === null ? (
          <EmptyState
            icon={Lock}
            title={t('sharing.private.title')}
            message={t('sharing.private.message')}
          />
        ) : (
          <ShareCodeCard
            code={activeCode}
            onCopy={() => copyCode(activeCode)}
            onSend={() => sendCode(activeCode)}
          />
        )}
        <VisibilitySection shareCode={shareCode} />
        {activeCode !== null && <ViewerSection code={activeCode} />}
      </ScrollContent>
    </Screen>
  );
}
