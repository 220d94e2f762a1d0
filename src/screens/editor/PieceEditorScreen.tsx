import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useAppStore } from '../../store/hooks';
import { restoredDraftChanged } from '../../store/slices/collectionSlice';
import type { StackScreenProps } from '../../types/navigation';
import type { PieceFields } from '../../types/piece';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { buildInitialDraft, buildNextDraft } from './buildDraft';
import { PieceEditor } from './PieceEditor';

export function PieceEditorScreen({ route }: StackScreenProps<'PieceEditor'>) {
  const store = useAppStore();
  const { user } = useSession();
  const [draft, setDraft] = useState(() =>
    buildInitialDraft(store.getState(), user, route.params),
  );
  const [savedCount, setSavedCount] = useState(0);

  useEffect(() => {
    store.dispatch(restoredDraftChanged(null));
  }, [store]);

  function startNextPiece(savedFields: PieceFields) {
    setDraft(buildNextDraft(user, savedFields));
    setSavedCount(savedCount + 1);
  }

  return (
    <>
      <FocusedStatusBar background="dark" />
      <PieceEditor
        key={savedCount}
        draft={draft}
        isRestored={route.params.mode === 'resumeDraft' && savedCount === 0}
        onAddAnother={startNextPiece}
      />
    </>
  );
}
