import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { hasErrorCode } from '../../services/api/errors';
import { RequestErrorState } from '../common/RequestErrorState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactElement;
  notFoundState: ReactElement;
  renderScreen: (data: Data) => ReactElement;
}

/** The states of a detail screen. Only a 404 replaces data that has loaded. */
export function DetailLoader<Data>({
  query: { data, error, refetch },
  skeleton,
  notFoundState,
  renderScreen,
}: Props<Data>) {
  const navigation = useNavigation();
  const renderState = (state: ReactElement) => (
    <Screen onBack={navigation.goBack}>
      <ScrollContent>{state}</ScrollContent>
    </Screen>
  );

  if (hasErrorCode(error, 'not_found')) {
    return renderState(notFoundState);
  }
  if (data !== undefined) {
    return renderScreen(data);
  }
  return renderState(
    error ? <RequestErrorState error={error} onRetry={refetch} /> : skeleton,
  );
}
