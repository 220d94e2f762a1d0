import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import type { StackScreenProps } from '../../types/navigation';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Replaces a screen whose piece or photo no longer exists. */
export function RemovedPieceScreen(props: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  return (
    <Screen onBack={navigation.goBack}>
      <ScrollContent>
        <EmptyState tone="neutral" {...props}>
          <Button
            label={t('collection.backToCollection')}
            onPress={() => navigation.popTo('Tabs')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
