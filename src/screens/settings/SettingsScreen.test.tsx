import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';

async function openSettings(options) {
  const scenario = await renderApp(options);
  await openTab('Settings');
  return scenario;
}

async function confirmDeletion(text = 'delete') {
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', text);
  await pressButton('Delete my account');
}

describe('a language chosen offline', () => {
  async function selectSpanishOffline() {
    const { phone } = await openSettings();
    await advanceFrames(() => phone.setOnline(false));
    await pressButton(/Language/);
    await selectOption('Español');
    return { phone };
  }

  it('applies at once', async () => {
    await selectSpanishOffline();

    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('is kept after a restart', async () => {
    const { phone } = await selectSpanishOffline();

    await restartApp(phone);

    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  });
});

it('remembers the chosen appearance', async () => {
  const { phone } = await openSettings();
  await pressButton(/Appearance/);
  await selectOption('Dark');

  await restartApp(phone);
  await openTab('Settings');

  expect(screen.getByRole('button', { name: /Appearance/ })).toHaveTextContent(
    /Dark/,
  );
});

it('saves the display name to the account', async () => {
  const { user } = await openSettings();
  await pressButton(/^Name/);

  await typeText('Your name', ' Ana ');
  await pressButton('Save');

  expect(user.displayName).toBe('Ana');
});

it('uses the default currency for a new piece', async () => {
  const { listServerPieces } = await openSettings();
  await pressButton(/Currency/);
  await selectOption('Mexican Peso');

  await pressButton('New piece');
  await typeText('Denomination', '1 peso');
  await pressButton('Save');

  expect(listServerPieces()).toMatchObject([{ currency: 'MXN' }]);
});

it('changes the password', async () => {
  const { user } = await openSettings();
  await pressButton('Change password');

  await typeText('Current password', user.password);
  await typeText('New password', 'a new password');
  await pressButton('Save password');

  expect(user.password).toBe('a new password');
});

it('warns about unsent work before signing out', async () => {
  const { phone } = await openSettings();
  await advanceFrames(() => phone.setOnline(false));
  await pressButton('New piece');
  await typeText('Denomination', '1 peso');
  await pressButton('Save');

  await pressButton('Sign out');

  expect(
    screen.getByText(/1 piece has changes that haven't been sent/),
  ).toBeOnTheScreen();
});

describe('deleting the account', () => {
  it('lists no pieces for an empty collection', async () => {
    await openSettings();

    await pressButton('Delete account');

    expect(screen.queryByText(/pieces and their photos/)).toBeNull();
  });

  it('needs the typed word', async () => {
    const { server } = await openSettings();

    await confirmDeletion('yes');

    expect(server.users).toHaveLength(1);
  });

  it('erases the phone and signs out', async () => {
    const { phone } = await openSettings({ pieces: [{}] });

    await confirmDeletion();

    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
    expect(phone.storage.entries.size).toBe(0);
  });

  it('offers a retry and erases nothing after a failure', async () => {
    const { phone } = await openSettings({ pieces: [{}] });
    phone.failRequests('DELETE /account');

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(phone.storage.listKeys('/piece/')).toHaveLength(1);
  });
});
