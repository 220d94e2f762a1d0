import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { DisplayPiece } from '../../types/piece';
import { formatDate } from '../../utils/dates';
import {
  formatCondition,
  formatOrigin,
  getPieceName,
  isUnidentified,
} from '../../utils/pieceLabels';
import { Badge } from '../Badge/Badge';
import { DetailList } from '../DetailList/DetailList';
import { Text } from '../Text/Text';
import { PriceCards } from './PriceCards';
import { styles } from './styles';

interface Props {
  piece: DisplayPiece;
  /** Shown under the heading. */
  notices?: ReactNode;
}

/** The heading, prices and every filled field of an own or a shared piece. */
export function PieceFacts({ piece, notices }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const origin = formatOrigin(piece, language, t);
  return (
    <View style={styles.facts}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text role="heading" variant="title">
            {getPieceName(piece, t)}
          </Text>
          {origin !== '' && <Text color="textSecondary">{origin}</Text>}
        </View>
        {piece.condition && (
          <Badge label={formatCondition(piece.condition, t)} />
        )}
      </View>
      {notices}
      <PriceCards piece={piece} />
      <DetailList
        details={[
          {
            label: t('piece.fields.title'),
            value: piece.denomination && piece.title,
          },
          {
            label: t('piece.fields.type'),
            value: isUnidentified(piece)
              ? null
              : t(`piece.types.${piece.type}`),
          },
          {
            label: t('piece.fields.catalogReference'),
            value: piece.catalogReference,
          },
          { label: t('piece.fields.yearLabel'), value: piece.yearLabel },
          { label: t('piece.fields.gradeLabel'), value: piece.gradeLabel },
          { label: t('piece.fields.mintMark'), value: piece.mintMark },
          { label: t('piece.fields.composition'), value: piece.composition },
          {
            label: t('piece.fields.quantity'),
            value: piece.quantity > 1 ? String(piece.quantity) : null,
          },
        ]}
      />
      <DetailList
        title={t('common.private')}
        details={[
          { label: t('piece.fields.acquiredFrom'), value: piece.acquiredFrom },
          {
            label: t('piece.fields.acquiredAt'),
            value: piece.acquiredAt && formatDate(piece.acquiredAt, language),
          },
          {
            label: t('piece.fields.storageLocation'),
            value: piece.storageLocation,
          },
          { label: t('piece.fields.serialNumber'), value: piece.serialNumber },
          { label: t('piece.fields.notes'), value: piece.notes },
        ]}
      />
    </View>
  );
}
