import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PieceForm } from './types';
import type { usePieceAnalysis } from './usePieceAnalysis';

interface Props {
  form: PieceForm;
  analysis: ReturnType<typeof usePieceAnalysis>;
}

export function AnalysisBanner({ form, analysis }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [aiStatus, photos, denomination, country, year] = useWatch({
    control: form.control,
    name: ['aiStatus', 'photos', 'denomination', 'country', 'year'],
  });

  if (analysis.isReading) {
    return <Banner isLoading tone="positive" message={t('editor.reading')} />;
  }
  if (aiStatus === 'pending' && photos.length > 0 && !isOnline) {
    return (
      <Banner
        icon={WifiOff}
        tone="pending"
        message={t('editor.waitingForNetwork')}
      />
    );
  }
  const hasEmptyField = !denomination || !country.name || !year;
  if (photos.length >= 2 && analysis.knownPhotoCount < 2 && hasEmptyField) {
    return (
      <Banner
        icon={Sparkles}
        tone="positive"
        message={t('editor.secondSideHint')}
        action={{
          label: t('editor.readBothSides'),
          onPress: () => analysis.readPhotos(2),
        }}
      />
    );
  }
  return null;
}
