import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { useShowError } from '../../hooks/useErrorMessage';
import { useIssueShareCode } from '../../hooks/useShareCode';
import type { ShareCode } from '../../types/api';
import {
  DeactivateCodeSheet,
  type DeactivationMode,
} from './DeactivateCodeSheet';

/** The buttons that create, regenerate and revoke the code. */
export function ShareCodeActions({ shareCode }: { shareCode: ShareCode }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const creation = useIssueShareCode();
  const [sheetMode, setSheetMode] = useState<DeactivationMode | null>(null);
  return (
    <>
      {shareCode.code === null ? (
        <Button
          label={t('sharing.private.createCode')}
          flexGrow={1}
          isLoading={creation.isPending}
          onPress={() => creation.mutate(undefined, { onError: showError })}
        />
      ) : (
        <>
          <Button
            label={t('sharing.regenerate.action')}
            variant="secondary"
            flexGrow={1}
            onPress={() => setSheetMode('regenerate')}
          />
          <Button
            label={t('sharing.revoke.action')}
            variant="danger"
            flexGrow={1}
            onPress={() => setSheetMode('revoke')}
          />
        </>
      )}
      {sheetMode && (
        <DeactivateCodeSheet
          mode={sheetMode}
          viewerCount={shareCode.viewerCount}
          onClose={() => setSheetMode(null)}
        />
      )}
    </>
  );
}
