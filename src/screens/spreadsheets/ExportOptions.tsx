import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useCollection } from '../../hooks/usePieces';
import type { ExportFormat } from '../../services/api/spreadsheets';
import { ChoiceCard } from './ChoiceCard';
import { HeroCard } from './HeroCard';

const FORMATS = [
  { format: 'xlsx', tile: { icon: FileSpreadsheet, background: 'accentTint' } },
  { format: 'csv', tile: { icon: FileText, background: 'cyanTint' } },
  { format: 'zip', tile: { icon: Images, background: 'violetTint' } },
] as const;

interface Props {
  selectedFormat: ExportFormat;
  isDisabled: boolean;
  onSelect: (format: ExportFormat) => void;
}

export function ExportOptions({ selectedFormat, isDisabled, onSelect }: Props) {
  const { t } = useTranslation();
  const pieces = useCollection().newestFirst;
  const photoCount = pieces.reduce(
    (sum, piece) => sum + piece.photos.length,
    0,
  );

  return (
    <>
      <HeroCard
        icon={FileDown}
        title={t('spreadsheets.export.title')}
        subtitle={t('spreadsheets.export.subtitle')}
        chipLabels={[
          t('common.pieceCount', { count: pieces.length }),
          t('common.photoCount', { count: photoCount }),
        ]}
      />
      {FORMATS.map(({ format, tile }) => (
        <ChoiceCard
          key={format}
          label={t(`spreadsheets.export.formats.${format}.title`)}
          description={t(`spreadsheets.export.formats.${format}.message`)}
          tile={tile}
          isSelected={format === selectedFormat}
          isDisabled={isDisabled && format !== selectedFormat}
          onSelect={() => onSelect(format)}
        />
      ))}
      <Banner icon={Lock} message={t('spreadsheets.export.privacy')} />
    </>
  );
}
