import { screen } from '@testing-library/react-native';
import { createSpreadsheetRoutes } from '../../../test/fakeServer/spreadsheetRoutes';
import {
  advanceFrames,
  launchApp,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';

async function launchWithPieces(pieces = [{}, {}]) {
  const { server, phone } = await createScenario({ pieces });
  server.addRoutes(createSpreadsheetRoutes(server));
  const sharedFiles = [];
  phone.shareSheet.shareFile.mockImplementation(async file => {
    sharedFiles.push({ ...file, content: phone.files.readFile(file.path) });
  });
  await launchApp(phone);
  return { phone, sharedFiles };
}

async function openExport() {
  await openTab('Settings');
  await pressButton('Export');
}

/** Returns the function that lets the server accept the piece. */
async function addUnsentPiece(phone) {
  const restoreRequests = phone.failRequests('POST /pieces');
  await pressButton('New piece');
  await typeText('Denomination', '1 sol');
  await pressButton('Save');
  return restoreRequests;
}

it('shares the collection in the chosen format', async () => {
  const { sharedFiles } = await launchWithPieces();
  await openExport();

  await selectOption(/^Full copy with photos/);
  await pressButton('Export collection');

  expect(sharedFiles).toMatchObject([
    {
      name: expect.stringMatching(/^exergo-[\d-]{10}\.zip$/),
      mimeType: 'application/zip',
      content: 'collection.zip with 2 pieces',
    },
  ]);
});

it('removes the download after sharing it', async () => {
  const { phone, sharedFiles } = await launchWithPieces();
  await openExport();

  await pressButton('Export collection');

  expect(phone.files.listPaths(sharedFiles[0].path)).toEqual([]);
});

it('sends unsent edits before exporting', async () => {
  const { phone, sharedFiles } = await launchWithPieces();
  const restoreRequests = await addUnsentPiece(phone);
  await openExport();
  restoreRequests();

  await pressButton('Export collection');

  expect(sharedFiles[0].content).toBe('collection.xlsx with 3 pieces');
});

it('asks before omitting edits that cannot be sent', async () => {
  const { phone, sharedFiles } = await launchWithPieces();
  await addUnsentPiece(phone);
  await openExport();

  await pressButton('Export collection');

  expect(screen.getByText("Some changes haven't synced")).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

it('omits the unsent edits after the confirmation', async () => {
  const { phone, sharedFiles } = await launchWithPieces();
  await addUnsentPiece(phone);
  await openExport();
  await pressButton('Export collection');

  await pressButton('Export anyway');

  expect(sharedFiles[0].content).toBe('collection.xlsx with 2 pieces');
});

it('shows a failed download and shares nothing', async () => {
  const { phone, sharedFiles } = await launchWithPieces();
  phone.failRequests('GET /exports');
  await openExport();

  await pressButton('Export collection');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

it('needs a connection', async () => {
  const { phone } = await launchWithPieces();
  await openExport();

  await advanceFrames(() => phone.setOnline(false));

  expect(
    screen.getByRole('heading', { name: "You're offline" }),
  ).toBeOnTheScreen();
});

it('has nothing to export from an empty collection', async () => {
  await launchWithPieces([]);

  await openExport();

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
