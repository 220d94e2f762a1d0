import { screen } from '@testing-library/react-native';
import { buildSuggestion } from '../../../test/factories';
import { openEditor } from '../../../test/openEditor';
import {
  getField,
  pressButton,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';

const ANALYSIS_ROUTE = 'POST /pieces/analyze';

it('fills and marks the empty fields from the first photo', async () => {
  await openEditor();

  await pressButton('Camera');

  expect(getField('Denomination')).toHaveDisplayValue('100 pesetas');
  expect(screen.getByRole('radio', { name: 'Banknote' })).toBeChecked();
  expect(screen.getAllByText('Suggested')).toHaveLength(3);
  expect(screen.getByText('Estimate: Very fine')).toBeOnTheScreen();
});

it('keeps a typed year when the analysis returns', async () => {
  const { phone } = await openEditor();
  const request = phone.holdRequests(ANALYSIS_ROUTE);
  await pressButton('Camera');
  await typeText('Year', '1970');

  await advanceFrames(request.releaseRequests);

  expect(getField('Year')).toHaveDisplayValue('1970');
});

it('does not read a second photo automatically', async () => {
  const { server } = await openEditor();
  await pressButton('Camera');

  await pressButton('Other side');

  expect(server.listRequests(ANALYSIS_ROUTE)).toHaveLength(1);
});

it('offers to read both sides while a field is empty', async () => {
  const { server } = await openEditor({
    suggestion: buildSuggestion({ year: null }),
  });
  await pressButton('Camera');
  await pressButton('Other side');

  await pressButton('Read both sides');

  expect(server.listRequests(ANALYSIS_ROUTE)[1].body.files).toHaveLength(2);
});

it('reads again from the menu', async () => {
  const { server } = await openEditor({ suggestion: null });
  await pressButton('Camera');
  server.suggestion = buildSuggestion();

  await pressButton('More actions');
  await pressButton(/Read the photos again/);

  expect(getField('Year')).toHaveDisplayValue('1965');
});

it('ignores the reading of a photo that was removed meanwhile', async () => {
  const { phone } = await openEditor();
  const request = phone.holdRequests(ANALYSIS_ROUTE);
  await pressButton('Camera');
  await pressButton('Photo 1 of 1');
  await pressButton('Remove photo');

  await advanceFrames(request.releaseRequests);

  expect(getField('Denomination')).toHaveDisplayValue('');
});

it('saves an unreadable photo as failed', async () => {
  const { listServerPieces } = await openEditor({ suggestion: null });
  await pressButton('Camera');

  await pressButton('Save');

  expect(listServerPieces()).toMatchObject([{ aiStatus: 'failed' }]);
});

it('saves the piece as failed after a server error', async () => {
  const { phone, listServerPieces } = await openEditor();
  phone.failRequests(ANALYSIS_ROUTE);
  await pressButton('Camera');

  await pressButton('Save');

  expect(listServerPieces()).toMatchObject([{ aiStatus: 'failed' }]);
});

it('reports the failure and the coming retry while offline', async () => {
  const { phone } = await openEditor();
  await advanceFrames(() => phone.setOnline(false));

  await pressButton('Camera');

  expect(screen.getByText(/Couldn't read the image/)).toBeOnTheScreen();
  expect(screen.getByText(/We'll try again/)).toBeOnTheScreen();
});

it('retries when the network returns', async () => {
  const { phone } = await openEditor();
  await advanceFrames(() => phone.setOnline(false));
  await pressButton('Camera');

  await advanceFrames(() => phone.setOnline(true));

  expect(getField('Denomination')).toHaveDisplayValue('100 pesetas');
});

it('leaves the reading to the server for a piece saved offline', async () => {
  const { phone, listServerPieces } = await openEditor();
  await advanceFrames(() => phone.setOnline(false));
  await pressButton('Camera');
  await pressButton('Save');

  await advanceFrames(() => phone.setOnline(true));

  expect(listServerPieces()).toMatchObject([
    { aiStatus: 'pending', photos: [{}] },
  ]);
});
