import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { PieceDraft } from '../../types/draft';
import type { LocalPiece } from '../../types/piece';
import type { Checkpoint, QueueEntry, Rejection } from '../../types/sync';
import {
  EMPTY_INDEX,
  type PieceIndex,
  updateIndex,
} from '../../utils/pieceIndex';
import { sessionEnded } from './sessionSlice';

interface CollectionState {
  /** The pieces as the server last sent them. Local edits are in `queue`. */
  serverPieces: PieceIndex;
  queue: QueueEntry[];
  rejections: Rejection[];
  checkpoint: Checkpoint | null;
  /** Whether every stored piece has been read into `serverPieces`. */
  isLoaded: boolean;
  /** Stored edits that failed validation. They stay in storage. */
  unreadableEditCount: number;
  /** The editor draft that was open when the app last stopped. */
  restoredDraft: PieceDraft | null;
}

export interface CollectionChange {
  upsertedPieces?: LocalPiece[];
  removedPieces?: LocalPiece[];
  addedEntries?: QueueEntry[];
  removedEntries?: QueueEntry[];
  addedRejections?: Rejection[];
  removedRejections?: Rejection[];
  checkpoint?: Checkpoint | null;
}

const initialState: CollectionState = {
  serverPieces: EMPTY_INDEX,
  queue: [],
  rejections: [],
  checkpoint: null,
  isLoaded: false,
  unreadableEditCount: 0,
  restoredDraft: null,
};

function updateList<Item extends { id: string }>(
  items: Item[],
  added: Item[] = [],
  removed: Item[] = [],
) {
  const replacedIds = new Set([...added, ...removed].map(item => item.id));
  return [...items.filter(item => !replacedIds.has(item.id)), ...added];
}

export const collectionSlice = createSlice({
  name: 'collection',
  initialState,
  reducers: {
    collectionChanged(
      state,
      { payload: change }: PayloadAction<CollectionChange>,
    ) {
      // Reading through the draft would create a proxy for every piece.
      const { serverPieces, queue, rejections } = original(state);
      const removedIds = (change.removedPieces ?? []).map(piece => piece.id);
      state.serverPieces = updateIndex(
        serverPieces,
        change.upsertedPieces ?? [],
        removedIds,
      );
      if (change.addedEntries || change.removedEntries) {
        state.queue = updateList(
          queue,
          change.addedEntries,
          change.removedEntries,
        ).sort((left, right) => left.sequence - right.sequence);
      }
      if (change.addedRejections || change.removedRejections) {
        state.rejections = updateList(
          rejections,
          change.addedRejections,
          change.removedRejections,
        );
      }
      if (change.checkpoint !== undefined) {
        state.checkpoint = change.checkpoint;
      }
    },
    collectionLoaded(state) {
      state.isLoaded = true;
    },
    unreadableEditsFound(state, action: PayloadAction<number>) {
      state.unreadableEditCount = action.payload;
    },
    restoredDraftChanged(state, action: PayloadAction<PieceDraft | null>) {
      state.restoredDraft = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  collectionChanged,
  collectionLoaded,
  restoredDraftChanged,
  unreadableEditsFound,
} = collectionSlice.actions;
