import { screen } from '@testing-library/react-native';
import { buildPhoto, buildSuggestion } from '../../../test/factories';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/renderApp';

function buildReadPiece(fields = {}) {
  return {
    denomination: null,
    aiStatus: 'done',
    photos: [buildPhoto()],
    analysisSuggestion: buildSuggestion(),
    ...fields,
  };
}

async function openReview(pieces) {
  const scenario = await renderApp({ pieces });
  await pressButton('Review');
  return scenario;
}

async function openBatchUpload() {
  const scenario = await renderApp();
  await openTab('Settings');
  await pressButton('Add many photos');
  return scenario;
}

it('creates a pending piece for each chosen photo', async () => {
  const { phone, listServerPieces } = await openBatchUpload();
  phone.imagePicker.pickPhotos.mockResolvedValue(phone.createPickResult(3));

  await pressButton('Choose photos');

  expect(listServerPieces()).toMatchObject(
    Array(3).fill({ aiStatus: 'pending', photos: [{}] }),
  );
  expect(screen.getByText('0 of 3 photos processed')).toBeOnTheScreen();
});

it('is busy until the picker returns the photos', async () => {
  const { phone } = await openBatchUpload();
  phone.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}));

  await pressButton('Choose photos');

  expect(screen.getByRole('button', { name: 'Choose photos' })).toBeBusy();
});

it('accepts a suggestion for the empty fields only', async () => {
  const { listServerPieces } = await openReview([
    buildReadPiece({ year: 1970 }),
  ]);

  await pressButton('Accept');

  expect(listServerPieces()).toMatchObject([
    {
      type: 'banknote',
      denomination: '100 pesetas',
      year: 1970,
      analysisSuggestion: null,
    },
  ]);
});

it('accepts all suggestions at once', async () => {
  const { listServerPieces } = await openReview([
    buildReadPiece(),
    buildReadPiece(),
  ]);

  await pressButton('Accept all');

  expect(listServerPieces()).toMatchObject([{ year: 1965 }, { year: 1965 }]);
});

it('corrects a suggestion in the editor', async () => {
  const { listServerPieces } = await openReview([buildReadPiece()]);

  await pressButton('Change');
  await typeText('Year', '1953');
  await pressButton('Save');

  expect(listServerPieces()).toMatchObject([
    { denomination: '100 pesetas', year: 1953, analysisSuggestion: null },
  ]);
});

it('dismisses a suggestion without changing a field', async () => {
  const { listServerPieces } = await openReview([buildReadPiece()]);

  await pressButton('Leave the piece as it is');

  expect(listServerPieces()).toMatchObject([
    { denomination: null, analysisSuggestion: null },
  ]);
});
