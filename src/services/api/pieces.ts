import {
  type CreatePieceRequest,
  type Language,
  type UpdatePieceRequest,
  zPiece,
  zPiecePage,
  zSuggestion,
} from '../../types/api';
import type { LocalFile } from '../types';
import type { ApiClient } from './ApiClient';

const PAGE_SIZE = 500;

export function fetchPieceChanges(api: ApiClient, cursor?: string) {
  return api.sendRequest({
    url: '/pieces',
    params: { cursor, limit: PAGE_SIZE },
    schema: zPiecePage,
  });
}

export function createPiece(api: ApiClient, data: CreatePieceRequest) {
  return api.sendRequest({
    method: 'POST',
    url: '/pieces',
    data,
    schema: zPiece,
  });
}

export function updatePiece(
  api: ApiClient,
  pieceId: string,
  data: UpdatePieceRequest,
) {
  return api.sendRequest({
    method: 'PATCH',
    url: `/pieces/${pieceId}`,
    data,
    schema: zPiece,
  });
}

export function deletePiece(api: ApiClient, pieceId: string) {
  return api.sendRequest({ method: 'DELETE', url: `/pieces/${pieceId}` });
}

export function analyzePhotos(
  api: ApiClient,
  files: LocalFile[],
  language: Language,
) {
  return api.uploadFiles({
    url: '/pieces/analyze',
    fields: { language },
    files,
    schema: zSuggestion,
  });
}
