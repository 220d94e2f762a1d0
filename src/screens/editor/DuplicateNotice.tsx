import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useCollection } from '../../hooks/usePieces';
import type { PieceFormValues } from '../../types/draft';
import { findDuplicates } from '../../utils/duplicates';

interface Props {
  /** The piece being edited, which is no duplicate of itself. */
  pieceId: string | undefined;
  values: Pick<PieceFormValues, 'country' | 'denomination' | 'year'>;
}

export function DuplicateNotice({ pieceId, values }: Props) {
  const { t } = useTranslation();
  const { newestFirst } = useCollection();
  const count = findDuplicates(newestFirst, values)
    .filter(piece => piece.id !== pieceId)
    .reduce((total, piece) => total + piece.quantity, 0);
  return count > 0 ? (
    <Banner
      icon={Copy}
      tone="info"
      message={t('editor.duplicateNotice', { count })}
    />
  ) : null;
}
