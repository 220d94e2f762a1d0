import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  createImport,
  fetchImport,
  fetchImports,
  type ImportSubmission,
  previewImport,
  undoImport,
} from '../services/api/spreadsheets';
import type { LocalFile } from '../services/types';
import { useLiveQueryKey } from './useLiveQueryKey';
import { useServices } from './useServices';
import { useSession } from './useSession';

const IMPORT_LIST_KEY = ['importList'];
const IMPORT_RESULT_KEY = ['importResult'];

export function useImports() {
  const { api } = useServices();
  useLiveQueryKey(IMPORT_LIST_KEY, 'pieces');
  return useQuery({
    queryKey: IMPORT_LIST_KEY,
    queryFn: () => fetchImports(api),
  });
}

export function useImportResult(importId: string) {
  const { api } = useServices();
  useLiveQueryKey(IMPORT_RESULT_KEY, 'pieces');
  return useQuery({
    queryKey: [...IMPORT_RESULT_KEY, importId],
    queryFn: () => fetchImport(api, importId),
  });
}

export function useImportPreview(file: LocalFile) {
  const { api } = useServices();
  const [uploadFraction, setUploadFraction] = useState(0);
  const query = useQuery({
    queryKey: ['importPreview', file.path],
    queryFn: () => {
      setUploadFraction(0);
      return previewImport(api, file, setUploadFraction);
    },
    // Each fetch uploads the whole file.
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, uploadFraction };
}

export function useCreateImport() {
  const { api } = useServices();
  const { syncNow } = useSession();
  const queryClient = useQueryClient();
  const [uploadFraction, setUploadFraction] = useState(0);
  const mutation = useMutation({
    mutationFn: (submission: ImportSubmission) =>
      createImport(api, submission, setUploadFraction),
    onMutate: () => setUploadFraction(0),
    onSuccess: result => {
      queryClient.setQueryData([...IMPORT_RESULT_KEY, result.id], result);
      queryClient.invalidateQueries({ queryKey: IMPORT_LIST_KEY });
      syncNow();
    },
  });
  return { mutation, uploadFraction };
}

export function useUndoImport(importId: string) {
  const { api } = useServices();
  const { syncNow } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => undoImport(api, importId),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: IMPORT_LIST_KEY });
      syncNow();
    },
  });
}
