import fc from 'fast-check';
import { addSyncedClient, createSyncedClient } from '../../../test/SyncClient';
import { localPieceSchema } from '../../types/piece';
import { discardRejection } from '../thunks/pieces';

function setNetwork({ phone }, mode) {
  phone.interceptors = [];
  phone.setOnline(mode !== 'offline');
  if (mode === 'lossy') {
    ['POST', 'PATCH', 'DELETE'].forEach(method => phone.dropResponses(method));
  }
}

const ACTIONS = {
  addPiece: (client, _, value) => client.addPiece({ year: value }),
  editYear: (client, piece, value) =>
    piece && client.editPiece(piece.id, { year: value }),
  editNotes: (client, piece, value) =>
    piece && client.editPiece(piece.id, { notes: `note ${value}` }),
  addPhoto: async (client, piece) =>
    piece &&
    client.editPiece(piece.id, {
      photos: [await client.takePhoto(), ...piece.photos],
    }),
  removePhoto: (client, piece) =>
    piece && client.editPiece(piece.id, { photos: piece.photos.slice(1) }),
  removePiece: (client, piece) => piece && client.removePiece(piece.id),
  restartApp: client => client.restartApp(),
  disableNetwork: client => setNetwork(client, 'offline'),
  dropResponses: client => setNetwork(client, 'lossy'),
  restoreNetwork: client => setNetwork(client, 'online'),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  value: fc.nat(2000),
  shouldSync: fc.boolean(),
});

async function runSteps(clients, steps) {
  for (const { deviceIndex, action, value, shouldSync } of steps) {
    const client = clients[deviceIndex];
    jest.advanceTimersByTime(1000);
    await ACTIONS[action](
      client,
      client.pieces[value % client.pieces.length],
      value,
    );
    if (shouldSync) {
      await client.runSync();
    }
  }
}

async function finishSync(client) {
  setNetwork(client, 'online');
  await client.runSync();
  for (const { id } of client.collection.rejections) {
    await client.store.dispatch(discardRejection(id));
  }
  await client.restartApp();
}

function indexById(pieces) {
  return Object.fromEntries(
    pieces.map(piece => [piece.id, localPieceSchema.parse(piece)]),
  );
}

it('ends random edits, outages and restarts with both devices equal to the server', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }),
    async steps => {
      const scenario = await createSyncedClient({ pieces: [{}, {}] });
      const clients = [scenario.client, await addSyncedClient(scenario)];

      await runSteps(clients, steps);
      for (const client of [...clients, ...clients]) {
        await finishSync(client);
      }

      const expected = indexById(scenario.listServerPieces());
      expect(clients.map(client => indexById(client.pieces))).toEqual([
        expected,
        expected,
      ]);
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 150 });
});
