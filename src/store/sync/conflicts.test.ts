import { buildPhoto } from '../../../test/factories';
import { addSyncedClient, createSyncedClient } from '../../../test/SyncClient';
import { editPiece } from '../thunks/pieces';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

async function createTwoDevices(fields = {}) {
  const scenario = await createSyncedClient({ pieces: [fields] });
  return {
    ...scenario,
    pieceId: scenario.pieces[0].id,
    first: scenario.client,
    second: await addSyncedClient(scenario),
  };
}

/** Runs `action` with the device clock, but not the server's, off by `skewMs`. */
async function runWithClockSkew(skewMs, action) {
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + skewMs);
  await action();
  clock.mockRestore();
}

describe('two devices', () => {
  it('keep both edits of different fields', async () => {
    const { first, second, pieceId } = await createTwoDevices();
    await first.editPiece(pieceId, { year: 1957 });
    await second.editPiece(pieceId, { notes: 'Rim nick' });

    await first.runSync();
    await second.runSync();

    expect(second.getPiece(pieceId)).toMatchObject({
      year: 1957,
      notes: 'Rim nick',
    });
  });

  it('keep the later edit of one field, although it arrives first', async () => {
    const { first, second, pieceId } = await createTwoDevices();
    await first.editPiece(pieceId, { year: 1957 });
    jest.advanceTimersByTime(MINUTE_MS);
    await second.editPiece(pieceId, { year: 1966 });

    await second.runSync();
    await first.runSync();

    expect(first.getPiece(pieceId).year).toBe(1966);
  });

  it('do not let a clock a year ahead beat a later edit', async () => {
    const { first, second, pieceId } = await createTwoDevices();
    await runWithClockSkew(YEAR_MS, async () => {
      await first.runSync();
      await first.editPiece(pieceId, { year: 1957 });
    });
    jest.advanceTimersByTime(MINUTE_MS);
    await second.editPiece(pieceId, { year: 1966 });

    await second.runSync();
    await first.runSync();

    expect(first.getPiece(pieceId).year).toBe(1966);
  });

  it('keep an edit made after the clock fell a year behind', async () => {
    const { first, second, pieceId } = await createTwoDevices();
    await second.editPiece(pieceId, { year: 1966 });
    await second.runSync();
    await first.runSync();

    await runWithClockSkew(-YEAR_MS, () =>
      first.editPiece(pieceId, { year: 1957 }),
    );
    await first.runSync();

    expect(first.getPiece(pieceId)).toMatchObject({ year: 1957 });
    expect(first.collection.queue).toEqual([]);
  });

  it('do not overwrite an unsent field with a pulled one', async () => {
    const { first, second, pieceId } = await createTwoDevices();
    await second.editPiece(pieceId, { year: 1966, notes: 'Rim nick' });
    await second.runSync();
    await first.editPiece(pieceId, { year: 1957 });
    first.phone.failRequests('PATCH /pieces');

    await first.runSync();

    expect(first.getPiece(pieceId)).toMatchObject({
      year: 1957,
      notes: 'Rim nick',
    });
  });
});

describe('an edit against a deletion', () => {
  async function editDeletedPiece() {
    const scenario = await createTwoDevices();
    const { first, second, pieceId } = scenario;
    const photo = await first.takePhoto();
    await first.editPiece(pieceId, { year: 1957, photos: [photo] });
    await second.removePiece(pieceId);
    await second.runSync();
    await first.runSync();
    await first.restartApp();
    return { ...scenario, photo };
  }

  it('leaves the piece deleted', async () => {
    const { listServerPieces } = await editDeletedPiece();

    expect(listServerPieces()).toEqual([]);
  });

  it('is kept as a rejection', async () => {
    const { first } = await editDeletedPiece();

    expect(first.collection.rejections).toMatchObject([
      {
        reason: 'piece_deleted',
        piece: { denomination: '5 pesetas', year: 1957 },
      },
    ]);
  });

  it('keeps its unsent photo', async () => {
    const { first, photo } = await editDeletedPiece();

    expect(first.phone.files.listPaths(photo.id)).toHaveLength(1);
  });

  it('becomes a new piece when the deletion arrives while the editor is open', async () => {
    const { first, second, pieceId, listServerPieces } =
      await createTwoDevices();
    const original = first.getPiece(pieceId);
    await second.removePiece(pieceId);
    await second.runSync();
    await first.runSync();

    await first.store.dispatch(
      editPiece(original, { ...original, year: 1957 }, []),
    );
    await first.runSync();

    expect(listServerPieces()).toMatchObject([
      { denomination: '5 pesetas', year: 1957 },
    ]);
  });

  it('flags nothing when both devices deleted the piece', async () => {
    const { first, second, pieceId } = await createTwoDevices();
    await first.removePiece(pieceId);
    await second.removePiece(pieceId);

    await second.runSync();
    await first.runSync();

    expect(first.collection).toMatchObject({ queue: [], rejections: [] });
  });
});

describe('one device', () => {
  it('keeps an edit made while its predecessor is in flight', async () => {
    const { first, pieceId, listServerPieces } = await createTwoDevices();
    await first.editPiece(pieceId, { year: 1957 });
    const request = first.phone.holdRequests('PATCH /pieces');
    const run = first.runSync();
    await request.arrival;

    await first.editPiece(pieceId, { year: 1966 });
    request.releaseRequests();
    await run;

    expect(listServerPieces()).toMatchObject([{ year: 1966 }]);
  });

  it('sends a new photo order', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const { first, pieceId, listServerPieces } = await createTwoDevices({
      photos,
    });
    const newPhoto = await first.takePhoto();

    await first.editPiece(pieceId, { photos: [newPhoto, photos[1]] });
    await first.runSync();

    expect(listServerPieces()[0].photos).toMatchObject([
      { id: newPhoto.id },
      { id: photos[1].id },
    ]);
  });

  it('flags only the photo that the server refuses', async () => {
    const { first, pieceId, listServerPieces } = await createTwoDevices();
    const photo = await first.takePhoto();
    await first.editPiece(pieceId, { photos: [photo] });
    await first.editPiece(pieceId, { year: 1957 });
    first.phone.failRequests('POST /photos', 415, 'unsupported_image');

    await first.runSync();

    expect(listServerPieces()).toMatchObject([{ year: 1957 }]);
    expect(first.collection.rejections).toMatchObject([
      { reason: 'unsupported_image', unsentPhotos: [photo] },
    ]);
  });

  it('flags a queued photo whose file is gone, instead of retrying', async () => {
    const { first, pieceId } = await createTwoDevices();
    const photo = await first.takePhoto();
    await first.editPiece(pieceId, { photos: [photo] });
    await first.photoStore.removeUnsentPhoto(photo.id);

    await first.runSync();

    expect(first.collection).toMatchObject({
      queue: [],
      rejections: [{ reason: 'photo_file_missing' }],
    });
  });
});
