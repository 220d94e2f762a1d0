import { buildPiece } from '../factories';
import { HttpError } from './HttpError';

/** Avoids `Date.now`, which tests replace to skew the device's clock. */
function getServerTimeMs() {
  return new Date().getTime();
}

/** The server's sync rules: a revision cursor, tombstones, last write per field. */
export class PieceTable {
  rows = new Map();
  revision = 0;
  epoch = 1;

  clampTimestamp(timestamp) {
    return new Date(
      Math.min(Date.parse(timestamp), getServerTimeMs()),
    ).toISOString();
  }

  getRow(user, id) {
    const row = this.rows.get(id);
    if (row?.ownerId !== user.id) {
      throw new HttpError(404, 'not_found');
    }
    if (!row.piece) {
      throw new HttpError(404, 'piece_deleted');
    }
    return row;
  }

  writeRow(row, piece) {
    this.revision += 1;
    this.rows.set(row.id, { ...row, piece, revision: this.revision });
    return piece;
  }

  insertPiece(user, fields = {}) {
    if (this.rows.has(fields.id)) {
      return this.getRow(user, fields.id).piece;
    }
    const piece = buildPiece(fields);
    piece.updatedAt = this.clampTimestamp(piece.updatedAt);
    return this.writeRow(
      {
        id: piece.id,
        ownerId: user.id,
        insertedAt: piece.updatedAt,
        timestamps: {},
      },
      piece,
    );
  }

  updatePiece(
    user,
    id,
    { updatedAt = new Date().toISOString(), photoIds = [], ...fields },
  ) {
    const row = this.getRow(user, id);
    const timestamp = this.clampTimestamp(updatedAt);
    const timestamps = { ...row.timestamps };
    const piece = { ...row.piece };
    for (const [name, value] of Object.entries(fields)) {
      if (timestamp >= (timestamps[name] ?? row.insertedAt)) {
        piece[name] = value;
        timestamps[name] = timestamp;
      }
    }
    piece.updatedAt = [row.insertedAt, ...Object.values(timestamps)]
      .sort()
      .at(-1);
    const getPosition = photo => [...photoIds, photo.id].indexOf(photo.id);
    piece.photos = [...piece.photos].sort(
      (left, right) => getPosition(left) - getPosition(right),
    );
    return this.writeRow({ ...row, timestamps }, piece);
  }

  replacePhotos(user, id, photos) {
    const row = this.getRow(user, id);
    this.writeRow(row, { ...row.piece, photos });
  }

  deletePiece(user, id) {
    this.writeRow(this.getRow(user, id), null);
  }

  listPieces(user) {
    return [...this.rows.values()]
      .filter(row => row.ownerId === user.id && row.piece)
      .map(row => row.piece);
  }

  getPage(user, { cursor = `${this.epoch}.0`, limit }) {
    const [epoch, revision] = cursor.split('.').map(Number);
    if (epoch !== this.epoch) {
      throw new HttpError(409, 'cursor_expired');
    }
    const changedRows = [...this.rows.values()]
      .filter(row => row.ownerId === user.id && row.revision > revision)
      .sort((left, right) => left.revision - right.revision);
    const rows = changedRows.slice(0, limit);
    return {
      pieces: rows.flatMap(row => row.piece ?? []),
      deletedIds: rows.filter(row => !row.piece).map(row => row.id),
      cursor: `${epoch}.${rows.at(-1)?.revision ?? revision}`,
      hasMore: changedRows.length > limit,
      serverTime: new Date(getServerTimeMs()).toISOString(),
    };
  }

  /** Returns the function that restores the backup, as an operator would. */
  createBackup() {
    const backup = { rows: new Map(this.rows), revision: this.revision };
    return () => Object.assign(this, backup, { epoch: this.epoch + 1 });
  }
}
