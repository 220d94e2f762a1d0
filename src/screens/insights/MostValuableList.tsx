import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { useLanguage } from '../../i18n/useLanguage';
import { listMostValuable } from '../../utils/insights';
import { formatPrice } from '../../utils/money';
import { formatOrigin, getPieceName } from '../../utils/pieceLabels';
import { PieceThumbnail } from '../common/PieceThumbnail';
import type { MoneyCardProps } from './types';

const LISTED_PIECE_COUNT = 5;

export function MostValuableList({ pieces, currency }: MoneyCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <ListSection title={t('insights.mostValuable', { currency })}>
      {listMostValuable(pieces, currency, LISTED_PIECE_COUNT).map(
        ({ piece, amount }) => (
          <ListRow
            key={piece.id}
            leading={<PieceThumbnail piece={piece} size={48} />}
            label={getPieceName(piece, t)}
            description={formatOrigin(piece, language, t)}
            value={formatPrice(amount, currency, language)}
            isValueEmphasized
            trailing={null}
            onPress={() =>
              navigation.navigate('PieceDetail', { pieceId: piece.id })
            }
          />
        ),
      )}
    </ListSection>
  );
}
