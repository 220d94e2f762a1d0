import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useImports } from '../../hooks/useImports';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StackScreenProps } from '../../types/navigation';
import { RequestErrorState } from '../common/RequestErrorState';
import { ChooseFileButton } from './ChooseFileButton';
import { HeroCard } from './HeroCard';
import { ImportHistory } from './ImportHistory';

const SOURCE_NAMES = ['Excel', 'Numista', 'Colnect', 'uCoin', 'OpenNumismat'];
const STEPS = [
  { name: 'file', icon: FileSpreadsheet },
  { name: 'columns', icon: Columns3 },
  { name: 'report', icon: Undo2 },
] as const;

export function ImportScreen({ navigation }: StackScreenProps<'Import'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const history = useImports();

  return (
    <Screen
      title={t('settings.import')}
      onBack={navigation.goBack}
      footer={
        isOnline && (
          <ChooseFileButton
            label={t('spreadsheets.start.chooseFile')}
            flexGrow={1}
            onPick={file => navigation.navigate('ImportMapping', { file })}
          />
        )
      }>
      <ScrollContent>
        {isOnline ? (
          <>
            <HeroCard
              icon={FileUp}
              title={t('spreadsheets.start.title')}
              subtitle={t('spreadsheets.start.subtitle')}
              chipLabels={SOURCE_NAMES}
            />
            <ImportHistory
              query={history}
              onOpen={importId =>
                navigation.navigate('ImportReport', { importId })
              }
            />
            <ListSection title={t('spreadsheets.start.howItWorks')}>
              {STEPS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  iconBackground="violetTint"
                  label={t(`spreadsheets.start.steps.${name}.title`)}
                  description={t(`spreadsheets.start.steps.${name}.message`)}
                />
              ))}
            </ListSection>
          </>
        ) : (
          <RequestErrorState error={history.error} onRetry={history.refetch} />
        )}
      </ScrollContent>
    </Screen>
  );
}
