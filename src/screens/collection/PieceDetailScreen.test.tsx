import { screen } from '@testing-library/react-native';
import { buildPhoto } from '../../../test/factories';
import { advanceFrames, pressButton, renderApp } from '../../../test/renderApp';

it('shows the gain over the price paid', async () => {
  await renderApp({
    pieces: [{ pricePaid: '38.00', sellingPrice: '55.00' }],
  });

  await pressButton('5 pesetas');

  expect(screen.getByText('+45%')).toBeOnTheScreen();
});

it('offers to fill in a piece whose photo could not be read', async () => {
  await renderApp({
    pieces: [
      { denomination: null, aiStatus: 'failed', photos: [buildPhoto()] },
    ],
  });

  await pressButton('Unidentified');

  expect(
    screen.getByRole('button', { name: 'Fill in manually' }),
  ).toBeOnTheScreen();
});

it('shows the deleted state when another device deletes the piece', async () => {
  const { server, user, pieces, phone } = await renderApp({ pieces: [{}] });
  await pressButton('5 pesetas');

  server.pieces.deletePiece(user, pieces[0].id);
  await advanceFrames(() => phone.receiveEvent('pieces'));

  expect(screen.getByText('This piece was deleted')).toBeOnTheScreen();
});

it('duplicates a piece without its serial number', async () => {
  const fields = {
    type: 'banknote',
    denomination: '1 peso',
    country: 'México',
    countryCode: 'MX',
    year: 1970,
  };
  const { listServerPieces } = await renderApp({
    pieces: [{ ...fields, serialNumber: 'A123' }],
  });
  await pressButton(/1 peso/);
  await pressButton('More actions');

  await pressButton(/Duplicate/);
  await pressButton('Save');

  expect(listServerPieces()[1]).toMatchObject({
    ...fields,
    serialNumber: null,
  });
});
