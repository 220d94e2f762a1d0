import { randomUUID } from 'node:crypto';
import { HttpError } from './HttpError';

export function createAccountRoutes(server) {
  const findUser = email => server.users.find(user => user.email === email);
  const removeSessions = predicate => {
    server.sessions = server.sessions.filter(session => !predicate(session));
  };

  return {
    'POST /auth/signup': ({ body }) => {
      if (findUser(body.email)) {
        throw new HttpError(409, 'email_taken');
      }
      return server.createSession(server.addUser(body));
    },
    'POST /auth/login': ({ body }) => {
      const user = findUser(body.email);
      if (user?.password !== body.password) {
        throw new HttpError(401, 'invalid_credentials');
      }
      return server.createSession(user);
    },
    'POST /auth/refresh': ({ body }) => {
      const session = server.sessions.find(
        ({ refreshToken }) => refreshToken === body.refreshToken,
      );
      if (!session) {
        throw new HttpError(401, 'unauthorized');
      }
      return session;
    },
    'POST /auth/logout': ({ body }) =>
      removeSessions(({ refreshToken }) => refreshToken === body.refreshToken),
    'POST /auth/reset': ({ body }) => {
      findUser(body.email).resetCode = randomUUID().slice(0, 8);
    },
    'POST /auth/reset/confirm': ({ body }) => {
      const user = findUser(body.email);
      if (user.resetCode !== body.resetCode) {
        throw new HttpError(422, 'invalid_reset_code');
      }
      user.password = body.password;
    },
    'GET /account': ({ user }) => user,
    'PATCH /account': ({ user, body }) => Object.assign(user, body),
    'POST /account/password': ({ user, body }) => {
      if (user.password !== body.currentPassword) {
        throw new HttpError(422, 'wrong_password');
      }
      user.password = body.newPassword;
    },
    'DELETE /account': ({ user }) => {
      server.users = server.users.filter(other => other !== user);
      removeSessions(session => session.user === user);
    },
  };
}
