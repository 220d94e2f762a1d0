import { useMutation } from '@tanstack/react-query';
import {
  downloadExport,
  EXPORT_MIME_TYPES,
  type ExportFormat,
} from '../services/api/spreadsheets';
import { useAppStore } from '../store/hooks';
import { selectUnsentPieceCount } from '../store/selectors';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** The server writes the export, so it would lack this phone's unsent edits. */
export class UnsentEditsError extends Error {
  constructor(readonly pieceCount: number) {
    super(`${pieceCount} pieces have unsent edits`);
  }
}

interface ExportRequest {
  format: ExportFormat;
  allowUnsentEdits?: boolean;
}

/** Syncs, downloads the collection and opens the share sheet. */
export function useExport() {
  const { api, files, shareSheet } = useServices();
  const { photoStore, syncNow } = useSession();
  const store = useAppStore();

  async function sendPendingEdits() {
    await syncNow();
    const unsentPieceCount = selectUnsentPieceCount(store.getState());
    if (unsentPieceCount > 0) {
      throw new UnsentEditsError(unsentPieceCount);
    }
  }

  async function exportCollection({ format, allowUnsentEdits }: ExportRequest) {
    if (!allowUnsentEdits) {
      await sendPendingEdits();
    }
    const name = `exergo-${new Date().toISOString().slice(0, 10)}.${format}`;
    const path = `${photoStore.cacheDirectory}/exports/${name}`;
    await downloadExport(api, format, path);
    try {
      await shareSheet.shareFile({
        path,
        name,
        mimeType: EXPORT_MIME_TYPES[format],
      });
    } finally {
      await files.removePath(path);
    }
  }

  return useMutation({ mutationFn: exportCollection });
}
