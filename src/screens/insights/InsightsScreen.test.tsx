import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';

it('shows the gain in the selected currency only', async () => {
  await renderApp({
    pieces: [
      { pricePaid: '10.00', sellingPrice: '15.00' },
      { pricePaid: '10.00', sellingPrice: '12.00', currency: 'USD' },
    ],
  });
  await pressButton('Insights');

  await selectOption('USD');

  expect(screen.getByText('US$2')).toBeOnTheScreen();
});

it('expands the countries beyond the first five', async () => {
  const countryCodes = ['AR', 'BR', 'CL', 'ES', 'MX', 'PE'];
  await renderApp({
    pieces: countryCodes.map(countryCode => ({ countryCode })),
  });
  await pressButton('Insights');

  await pressButton('Show all (6)');

  expect(
    screen.getByRole('button', { name: 'Peru, 1 piece' }),
  ).toBeOnTheScreen();
});

it('offers a retry when the collection could not be downloaded', async () => {
  const { phone } = await createScenario({ pieces: [{}] });
  phone.failRequests('GET /pieces');
  await launchApp(phone);

  await pressButton('Insights');

  expect(screen.queryByText('Nothing to count yet')).toBeNull();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
