import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton/IconButton';
import { MenuSheet } from '../../components/MenuSheet/MenuSheet';
import type { LocalPiece } from '../../types/piece';
import { DeletePieceSheet } from '../collection/DeletePieceSheet';

interface Props {
  original: LocalPiece | null;
  hasPhotos: boolean;
  onRead: () => void;
  onBatchUpload: () => void;
  onDeleted: () => void;
}

export function EditorMenu({
  original,
  hasPhotos,
  onRead,
  onBatchUpload,
  onDeleted,
}: Props) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        variant="muted"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('common.moreActions')}
          items={[
            {
              label: t('editor.readAgain'),
              description: t('editor.readAgainHint'),
              icon: Sparkles,
              isHidden: !hasPhotos,
              onPress: onRead,
            },
            {
              label: t('batch.title'),
              description: t('batch.menuHint'),
              icon: Images,
              isHidden: original !== null,
              onPress: onBatchUpload,
            },
            {
              label: t('collection.deletePiece'),
              icon: Trash,
              isDestructive: true,
              isHidden: original === null,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && original && (
        <DeletePieceSheet
          piece={original}
          onDeleted={onDeleted}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
