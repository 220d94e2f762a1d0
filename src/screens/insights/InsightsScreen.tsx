import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorState } from '../../components/EmptyState/ErrorState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { useCollection, useCollectionStatus } from '../../hooks/usePieces';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../types/navigation';
import { listPricedCurrencies } from '../../utils/insights';
import { DistributionCards } from './DistributionCards';
import { GainCard } from './GainCard';
import { InvestmentCard } from './InvestmentCard';
import { MostValuableList } from './MostValuableList';
import { styles } from './styles';
import { TypeCard } from './TypeCard';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const { user, syncNow } = useSession();
  const pieces = useCollection().newestFirst;
  const status = useCollectionStatus();
  const currencies = listPricedCurrencies(pieces, user.defaultCurrency);
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const currency =
    currencies.find(code => code === chosenCurrency) ?? currencies[0];

  function renderContent() {
    if (status === 'loading') {
      return (
        <Skeleton style={styles.cardList}>
          <SkeletonBlock height={220} />
          <SkeletonBlock height={140} />
        </Skeleton>
      );
    }
    if (status === 'unavailable') {
      return (
        <ErrorState message={t('collection.unavailable')} onRetry={syncNow} />
      );
    }
    if (pieces.length === 0) {
      return (
        <EmptyState
          icon={ChartPie}
          title={t('insights.emptyTitle')}
          message={t('insights.emptyMessage')}>
          <Button
            label={t('collection.addPiece')}
            onPress={() =>
              navigation.navigate('PieceEditor', { mode: 'create' })
            }
          />
        </EmptyState>
      );
    }
    return (
      <>
        {currencies.length > 1 && (
          <ChipGroup
            isWrapping
            label={t('piece.fields.currency')}
            chips={currencies.map(code => ({ value: code, label: code }))}
            selectedValue={currency}
            onSelect={setChosenCurrency}
          />
        )}
        {currency && <InvestmentCard pieces={pieces} currency={currency} />}
        {currency && <GainCard pieces={pieces} currency={currency} />}
        <TypeCard pieces={pieces} />
        <DistributionCards
          pieces={pieces}
          onCountryPress={countryKey =>
            navigation.popTo('Tabs', {
              screen: 'Collection',
              params: { countryKey },
            })
          }
        />
        {currency && <MostValuableList pieces={pieces} currency={currency} />}
      </>
    );
  }

  return (
    <Screen title={t('insights.title')} onBack={navigation.goBack}>
      <ScrollContent contentContainerStyle={styles.cardList}>
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
