import { zSharedPiece } from '../../src/types/api';
import { HttpError } from './HttpError';

const TIMESTAMP = '2024-01-03T12:00:00.000Z';

/** The active share codes and who has redeemed them. */
export class ShareTable {
  /** Each is `{ owner, code, showSellingPrice, viewers }`. */
  rows = [];
  issuedCodeCount = 0;

  findRow(ownerId) {
    return this.rows.find(row => row.owner.id === ownerId);
  }

  /** The codes are K7QM4XR1, K7QM4XR2 and so on. */
  issueCode(owner, viewers = []) {
    const showSellingPrice = this.findRow(owner.id)?.showSellingPrice ?? false;
    this.revokeCode(owner);
    this.issuedCodeCount += 1;
    const code = `K7QM4XR${this.issuedCodeCount}`;
    this.rows.push({
      owner,
      code,
      showSellingPrice,
      viewers: new Set(viewers),
    });
    return this.rows.at(-1);
  }

  revokeCode(owner) {
    this.rows = this.rows.filter(row => row.owner !== owner);
  }
}

function buildPage(name, items, { cursor, limit }) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const hasMore = endIndex < items.length;
  return {
    [name]: items.slice(startIndex, endIndex),
    cursor: hasMore ? String(endIndex) : null,
    hasMore,
  };
}

function buildShareCode(row) {
  return {
    code: row?.code ?? null,
    showSellingPrice: row?.showSellingPrice ?? false,
    viewerCount: row?.viewers.size ?? 0,
    createdAt: row ? TIMESTAMP : null,
  };
}

function buildViewer({ id, displayName }) {
  return { viewerId: id, displayName, redeemedAt: TIMESTAMP };
}

function buildSharedPiece({ sellingPrice, currency, ...piece }, row) {
  const hasPrice = row.showSellingPrice && sellingPrice !== null;
  return zSharedPiece.parse(
    hasPrice ? { ...piece, sellingPrice, currency } : piece,
  );
}

export function createSharingRoutes(server, shares) {
  function listSharedPieces(row) {
    return server.pieces
      .listPieces(row.owner)
      .map(piece => buildSharedPiece(piece, row))
      .reverse();
  }

  function buildCollection(row) {
    const pieces = listSharedPieces(row);
    return {
      ownerId: row.owner.id,
      displayName: row.owner.displayName,
      showSellingPrice: row.showSellingPrice,
      pieceCount: pieces.length,
      previewPhotos: pieces.flatMap(piece => piece.photos[0] ?? []).slice(0, 4),
      redeemedAt: TIMESTAMP,
    };
  }

  return {
    'GET /share/code': ({ user }) => buildShareCode(shares.findRow(user.id)),
    'POST /share/code': ({ user }) => buildShareCode(shares.issueCode(user)),
    'PATCH /share/code': ({ user, body }) =>
      buildShareCode(Object.assign(shares.findRow(user.id), body)),
    'DELETE /share/code': ({ user }) => shares.revokeCode(user),
    'GET /share/viewers': ({ user, query }) => {
      const viewers = [...(shares.findRow(user.id)?.viewers ?? [])];
      return buildPage('viewers', viewers.map(buildViewer), query);
    },
    'POST /share/redeem': ({ user, body }) => {
      const row = shares.rows.find(({ code }) => code === body.code);
      if (!row) {
        throw new HttpError(404, 'invalid_share_code');
      }
      if (row.owner === user) {
        throw new HttpError(409, 'own_share_code');
      }
      row.viewers.add(user);
      return buildCollection(row);
    },
    'GET /share/collections': ({ user, query }) => {
      const rows = shares.rows.filter(row => row.viewers.has(user));
      return buildPage('collections', rows.map(buildCollection), query);
    },
    'DELETE /share/collections/:ownerId': ({ user, params }) => {
      shares.findRow(params.ownerId)?.viewers.delete(user);
    },
    'GET /share/collections/:ownerId/pieces': ({ user, params, query }) => {
      const row = shares.findRow(params.ownerId);
      if (!row?.viewers.has(user)) {
        throw new HttpError(404, 'not_found');
      }
      return buildPage('pieces', listSharedPieces(row), query);
    },
  };
}
