import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../EmptyState/ErrorState';
import { ScrollContent } from '../ScrollContent/ScrollContent';
import { useStyles } from './styles';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <ErrorState message={t('common.crashMessage')} onRetry={onRetry} />
      </ScrollContent>
    </SafeAreaView>
  );
}

/** Replaces a crashed tree with an explanation; Retry mounts it afresh. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
