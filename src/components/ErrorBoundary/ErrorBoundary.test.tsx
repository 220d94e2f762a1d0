import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';

it('opens the collection on Retry after a crash at launch', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { phone } = await createScenario({ pieces: [{}] });
  jest
    .spyOn(phone.storage, 'getMany')
    .mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(phone);

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: '5 pesetas' })).toBeOnTheScreen();
});
