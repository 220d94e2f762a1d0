import { screen } from '@testing-library/react-native';
import { openEditor } from '../../../test/openEditor';
import {
  getField,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  typeText,
} from '../../../test/renderApp';

async function savePiece(textsByLabel = {}) {
  for (const [label, text] of Object.entries({
    Denomination: '5 pesetas',
    ...textsByLabel,
  })) {
    await typeText(label, text);
  }
  await pressButton('Save');
}

async function chooseCountry(searchText, option) {
  await pressButton('Country');
  await typeText('Search', searchText);
  await selectOption(option);
}

describe('saving', () => {
  it.each(['12,50', '12.50'])('stores the price %s as 12.50', async text => {
    const { listServerPieces } = await openEditor();

    await savePiece({ 'Price paid': text });

    expect(listServerPieces()).toMatchObject([{ pricePaid: '12.50' }]);
  });

  it.each([
    ['Year', '3000', /Enter a year from 500 BC/],
    ['Price paid', '-5', /Enter 0 or more/],
    ['Denomination', '', /Add a denomination, a title or a photo/],
    ['Denomination', 'x'.repeat(61), /at most 60 characters/],
  ])('refuses %s "%s" with the reason', async (label, text, expected) => {
    const { listServerPieces } = await openEditor();

    await savePiece({ [label]: text });

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(listServerPieces()).toEqual([]);
  });

  it('clears the error of an empty denomination when a photo is added', async () => {
    await openEditor({ suggestion: null });
    await pressButton('Save');

    await pressButton('Camera');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('stores a year BC as negative', async () => {
    const { listServerPieces } = await openEditor();
    await pressButton('Era');

    await savePiece({ Year: '44' });

    expect(listServerPieces()).toMatchObject([{ year: -44 }]);
  });

  it('stores the code of a country found by its Spanish name', async () => {
    const { listServerPieces } = await openEditor();
    await chooseCountry('espana', 'Spain');

    await savePiece();

    expect(listServerPieces()).toMatchObject([
      { country: 'Spain', countryCode: 'ES' },
    ]);
  });

  it('stores an unlisted country as typed', async () => {
    const { listServerPieces } = await openEditor();
    await chooseCountry('Atlantis', 'Use “Atlantis”');

    await savePiece();

    expect(listServerPieces()).toMatchObject([
      { country: 'Atlantis', countryCode: null },
    ]);
  });

  it('keeps the input and reports the error when storage is full', async () => {
    const { phone } = await openEditor();
    await typeText('Denomination', '5 pesetas');
    phone.storage.isFull = true;

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(getField('Denomination')).toHaveDisplayValue('5 pesetas');
  });

  it('starts a blank piece after "Save and add another"', async () => {
    const { listServerPieces } = await openEditor();
    await typeText('Denomination', '5 pesetas');

    await pressButton('Save and add another');

    expect(listServerPieces()).toHaveLength(1);
    expect(getField('Denomination')).toHaveDisplayValue('');
  });

  it('sends only the changed field of an existing piece', async () => {
    const { server } = await renderApp({
      pieces: [{ pricePaid: '4.50', acquiredAt: '2025-02-03' }],
    });
    await pressButton('5 pesetas');
    await pressButton('Edit');

    await savePiece({ Year: '1957' });

    expect(server.listRequests('PATCH /pieces')[0].body).toEqual({
      year: 1957,
      updatedAt: expect.any(String),
    });
  });
});

describe('photos', () => {
  it('offers no ninth photo', async () => {
    const { phone } = await openEditor();
    phone.imagePicker.pickPhotos.mockResolvedValue(phone.createPickResult(8));

    await pressButton('Gallery');

    expect(screen.queryByRole('button', { name: /Gallery|Camera/ })).toBeNull();
  });

  it('opens one picker when the button is pressed twice', async () => {
    const { phone } = await openEditor();
    phone.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}));

    await pressButton('Gallery');
    await pressButton('Gallery');

    expect(phone.imagePicker.pickPhotos).toHaveBeenCalledTimes(1);
  });

  it.each(['Save', 'Save and add another'])(
    'disables "%s" until the picked photos have arrived',
    async name => {
      const { phone } = await openEditor();
      phone.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}));

      await pressButton('Gallery');

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('removes a photo', async () => {
    const { phone } = await openEditor();
    phone.imagePicker.pickPhotos.mockResolvedValue(phone.createPickResult(2));
    await pressButton('Gallery');

    await pressButton('Photo 2 of 2');
    await pressButton('Remove photo');

    expect(
      screen.getByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeOnTheScreen();
  });

  it('offers Open Settings when the camera is denied', async () => {
    const { phone } = await openEditor();
    phone.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' });
    await pressButton('Camera');

    await pressButton('Open Settings');

    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('the draft', () => {
  it('survives the app being killed while the camera is open', async () => {
    const { phone, listServerPieces } = await openEditor({ suggestion: null });
    await typeText('Denomination', '8 reales');
    await pressButton('Camera');
    phone.imagePicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await pressButton('Other side');

    await restartApp(phone);
    await pressButton('Save');

    expect(listServerPieces()).toMatchObject([
      { denomination: '8 reales', photos: [{}] },
    ]);
  });

  it('is kept when the discard confirmation is declined', async () => {
    await openEditor();
    await typeText('Denomination', '8 reales');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getField('Denomination')).toHaveDisplayValue('8 reales');
  });

  it('is not restored after it was discarded', async () => {
    const { phone } = await openEditor();
    await typeText('Denomination', '8 reales');
    await pressButton('Cancel');
    await pressButton('Discard');

    await restartApp(phone);

    expect(screen.queryByLabelText('Denomination')).toBeNull();
  });
});

it('shows a notice for a duplicate piece', async () => {
  await openEditor({
    pieces: [
      {
        denomination: '100 Pesetas',
        country: 'España',
        countryCode: 'ES',
        year: 1965,
      },
    ],
  });

  await pressButton('Camera');

  expect(screen.getByText('You already have this piece.')).toBeOnTheScreen();
});
