import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';

async function editOffline() {
  const scenario = await renderApp({ pieces: [{}] });
  await advanceFrames(() => scenario.phone.setOnline(false));
  await pressButton('5 pesetas');
  await pressButton('Edit');
  await typeText('Year', '1957');
  await pressButton('Camera');
  await pressButton('Save');
  await pressButton('Back');
  return scenario;
}

async function openRejection() {
  const scenario = await editOffline();
  scenario.server.pieces.deletePiece(scenario.user, scenario.pieces[0].id);
  await advanceFrames(() => scenario.phone.setOnline(true));
  await pressButton(/Couldn't be synced/);
  return scenario;
}

it('lists what is waiting', async () => {
  await editOffline();

  await openTab('Settings');
  await pressButton(/^Sync/);

  expect(screen.getByText('Edited · 1 photo')).toBeOnTheScreen();
});

it('gives the reason for a rejection', async () => {
  await openRejection();

  expect(
    screen.getByText('This piece was deleted on another device.'),
  ).toBeOnTheScreen();
});

it('keeps a rejected edit and its photo as a new piece', async () => {
  const { listServerPieces } = await openRejection();

  await pressButton('Keep as new piece');
  await pressButton('Save');

  expect(listServerPieces()).toMatchObject([
    { denomination: '5 pesetas', year: 1957, photos: [{}] },
  ]);
});

it('is up to date once the rejection is discarded', async () => {
  await openRejection();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});
