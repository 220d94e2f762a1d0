import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../../test/fakes/FakePhone';
import { FakeServer } from '../../../test/fakeServer/FakeServer';
import {
  getField,
  launchApp,
  pressButton,
  renderApp,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';

async function renderSignedOut(languageCode = 'en') {
  const server = new FakeServer();
  const phone = Object.assign(new FakePhone(server), { languageCode });
  await launchApp(phone);
  return { server, phone };
}

async function submitSignUp({
  email = 'ana@example.com',
  password = 'correct horse',
} = {}) {
  await pressButton('Create account');
  await typeText('Name', 'Ana');
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Create account');
}

async function submitSignIn({ email, password }) {
  await pressButton('Sign in');
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function requestResetCode({ email }) {
  await pressButton('Sign in');
  await pressButton('Forgot your password?');
  await typeText('Email', email);
  await pressButton('Send code');
}

describe('the default language', () => {
  it('is Spanish on a Spanish phone', async () => {
    await renderSignedOut('es');

    expect(screen.getByRole('button', { name: 'Crear cuenta' })).toBeVisible();
  });

  it('is English on a phone in an unsupported language', async () => {
    await renderSignedOut('fr');

    expect(
      screen.getByRole('button', { name: 'Create account' }),
    ).toBeVisible();
  });
});

describe('signing up', () => {
  it('opens an empty collection', async () => {
    await renderSignedOut();

    await submitSignUp();

    expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
  });

  it('reports an email that is taken', async () => {
    const { server } = await renderSignedOut();

    await submitSignUp({ email: server.addUser().email });

    expect(screen.getByRole('alert')).toHaveTextContent(/already an account/);
  });

  it('refuses a password of 72 bytes in fewer characters', async () => {
    await renderSignedOut();

    await submitSignUp({ password: 'ñ'.repeat(36) });

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 71/);
  });

  it('sends one request when the button is pressed twice', async () => {
    const { server, phone } = await renderSignedOut();
    const request = phone.holdRequests('POST /auth/signup');

    await submitSignUp();
    await pressButton('Create account');
    await advanceFrames(request.releaseRequests);

    expect(server.listRequests('POST /auth/signup')).toHaveLength(1);
  });
});

describe('signing in', () => {
  it('reports a wrong password', async () => {
    const { server } = await renderSignedOut();

    await submitSignIn({ ...server.addUser(), password: 'wrong' });

    expect(screen.getByRole('alert')).toHaveTextContent(/not correct/);
  });

  it('keeps the input when the server is unreachable', async () => {
    const { server, phone } = await renderSignedOut();
    const user = server.addUser();
    phone.setOnline(false);

    await submitSignIn(user);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Couldn't reach the server/,
    );
    expect(getField('Email')).toHaveDisplayValue(user.email);
  });
});

describe('resetting the password', () => {
  it('signs in with the emailed code', async () => {
    const { server } = await renderSignedOut();
    const user = server.addUser();
    await requestResetCode(user);

    await typeText('Code', user.resetCode);
    await typeText('New password', 'a new password');
    await pressButton('Save password');

    expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
  });

  it('requests one new code when the button is pressed twice', async () => {
    const { server, phone } = await renderSignedOut();
    await requestResetCode(server.addUser());
    const request = phone.holdRequests('POST /auth/reset');

    await pressButton('Send a new code');
    await pressButton('Send a new code');
    await advanceFrames(request.releaseRequests);

    // The first request is that of requestResetCode.
    expect(server.listRequests('POST /auth/reset')).toHaveLength(2);
  });
});

it('explains a forced sign-out', async () => {
  const { server, phone } = await renderApp();
  server.revokeSessions();

  await advanceFrames(() => phone.receiveEvent('pieces'));

  expect(screen.getByText(/Your session has ended/)).toBeVisible();
});
