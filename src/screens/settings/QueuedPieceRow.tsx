import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow/ListRow';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { useAppSelector } from '../../store/hooks';
import { selectPiece, selectServerPiece } from '../../store/selectors';
import type { PieceEdit, QueueEntry } from '../../types/sync';
import { listQueuedPhotos } from '../../utils/pieceEdits';
import { getPieceName } from '../../utils/pieceLabels';
import { joinParts } from '../../utils/text';
import { PieceThumbnail } from '../common/PieceThumbnail';
import { useStyles } from './styles';

interface Props {
  pieceId: string;
  entries: QueueEntry[];
}

export function QueuedPieceRow({ pieceId, entries }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const piece = useAppSelector(
    state => selectPiece(state, pieceId) ?? selectServerPiece(state, pieceId),
  );
  const upload = useAppSelector(({ sync }) =>
    sync.upload?.pieceId === pieceId ? sync.upload : null,
  );
  const hasEdit = (kind: PieceEdit['kind']) =>
    entries.some(entry => entry.edit.kind === kind);
  const photoCount = listQueuedPhotos(entries).length;
  return (
    <>
      <ListRow
        leading={piece && <PieceThumbnail piece={piece} size={44} />}
        label={piece ? getPieceName(piece, t) : t('sync.unnamedPiece')}
        description={joinParts([
          hasEdit('create') && t('sync.edits.create'),
          (hasEdit('update') || hasEdit('removePhoto')) &&
            t('sync.edits.update'),
          hasEdit('delete') && t('sync.edits.delete'),
          photoCount > 0 && t('common.photoCount', { count: photoCount }),
        ])}
      />
      {upload && (
        <View style={styles.uploadProgress}>
          <ProgressBar label={t('sync.uploading')} fraction={upload.fraction} />
        </View>
      )}
    </>
  );
}
