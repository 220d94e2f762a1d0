import { createStore } from '../src/store/createStore';
import { signIn } from '../src/store/thunks/session';
import { FakePhone } from './fakes/FakePhone';
import { FakeServer } from './fakeServer/FakeServer';

/** A new phone on which `user` has signed in. */
export async function signInPhone(server, user) {
  const phone = new FakePhone(server);
  await createStore(phone.createServices()).dispatch(signIn(user));
  return phone;
}

/** A server with one user and their `pieces`, and that user's phone. */
export async function createScenario({
  user: userFields,
  pieces: pieceFields = [],
} = {}) {
  const server = new FakeServer();
  const user = server.addUser(userFields);
  const pieces = pieceFields.map(fields =>
    server.pieces.insertPiece(user, fields),
  );
  return {
    server,
    user,
    pieces,
    phone: await signInPhone(server, user),
    listServerPieces: () => server.pieces.listPieces(user),
  };
}
