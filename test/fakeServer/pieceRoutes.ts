import { MAX_PHOTO_COUNT } from '../../src/types/piece';
import { buildPhoto } from '../factories';
import { HttpError } from './HttpError';

export function createPieceRoutes(server) {
  const { pieces } = server;
  return {
    'GET /pieces': ({ user, query }) => pieces.getPage(user, query),
    'POST /pieces': ({ user, body }) => pieces.insertPiece(user, body),
    'PATCH /pieces/:id': ({ user, params, body }) =>
      pieces.updatePiece(user, params.id, body),
    'DELETE /pieces/:id': ({ user, params }) =>
      pieces.deletePiece(user, params.id),
    'POST /pieces/analyze': () => {
      if (!server.suggestion) {
        throw new HttpError(422, 'nothing_read');
      }
      return server.suggestion;
    },
    'POST /photos': ({ user, body }) => {
      const { photos } = pieces.getRow(user, body.pieceId).piece;
      const storedPhoto = photos.find(({ id }) => id === body.id);
      if (storedPhoto) {
        return storedPhoto;
      }
      if (photos.length === MAX_PHOTO_COUNT) {
        throw new HttpError(409, 'photo_limit_reached');
      }
      const photo = buildPhoto({ id: body.id, position: photos.length });
      pieces.replacePhotos(user, body.pieceId, [...photos, photo]);
      return photo;
    },
    'DELETE /photos/:id': ({ user, params }) => {
      const piece = pieces
        .listPieces(user)
        .find(({ photos }) => photos.some(({ id }) => id === params.id));
      if (!piece) {
        throw new HttpError(404, 'not_found');
      }
      pieces.replacePhotos(
        user,
        piece.id,
        piece.photos.filter(({ id }) => id !== params.id),
      );
    },
    'GET /photos/:id': () => 'full',
    'GET /photos/:id/:rendition': ({ params }) => params.rendition,
  };
}
