import {
  type ColumnMapping,
  zImportList,
  zImportPreview,
  zImportResult,
} from '../../types/api';
import type { LocalFile, ProgressListener } from '../types';
import type { ApiClient } from './ApiClient';
import { ignoreNotFound } from './errors';

/** The server sends nothing while it processes up to 100,000 rows. */
const PROCESSING_TIMEOUT_MS = 60_000;

export const EXPORT_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
};

export type ExportFormat = keyof typeof EXPORT_MIME_TYPES;

export interface ImportSubmission {
  /** A retry with the same id returns the first result. */
  id: string;
  file: LocalFile;
  columnMapping: ColumnMapping[];
  allowDuplicate: boolean;
}

export function previewImport(
  api: ApiClient,
  file: LocalFile,
  onProgress: ProgressListener,
) {
  return api.uploadFiles({
    url: '/imports/preview',
    fields: {},
    files: [file],
    schema: zImportPreview,
    onProgress,
    idleTimeoutMs: PROCESSING_TIMEOUT_MS,
  });
}

export function createImport(
  api: ApiClient,
  { id, file, columnMapping, allowDuplicate }: ImportSubmission,
  onProgress: ProgressListener,
) {
  return api.uploadFiles({
    url: '/imports',
    fields: {
      id,
      columnMapping: JSON.stringify(columnMapping),
      allowDuplicate: String(allowDuplicate),
    },
    files: [file],
    schema: zImportResult,
    onProgress,
    idleTimeoutMs: PROCESSING_TIMEOUT_MS,
  });
}

export function fetchImports(api: ApiClient) {
  return api.sendRequest({ url: '/imports', schema: zImportList });
}

export function fetchImport(api: ApiClient, importId: string) {
  return api.sendRequest({
    url: `/imports/${importId}`,
    schema: zImportResult,
  });
}

export function undoImport(api: ApiClient, importId: string) {
  return api
    .sendRequest({
      method: 'DELETE',
      url: `/imports/${importId}`,
      timeout: PROCESSING_TIMEOUT_MS,
    })
    .catch(ignoreNotFound);
}

export function downloadExport(
  api: ApiClient,
  format: ExportFormat,
  path: string,
) {
  return api.downloadFile(`/exports/collection.${format}`, path);
}
