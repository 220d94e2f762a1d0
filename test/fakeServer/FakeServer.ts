import { randomUUID } from 'node:crypto';
import { buildUser } from '../factories';
import { createAccountRoutes } from './accountRoutes';
import { HttpError } from './HttpError';
import { createPieceRoutes } from './pieceRoutes';
import { PieceTable } from './PieceTable';

/** The API in memory, behind the app's real HTTP client. */
export class FakeServer {
  users = [];
  sessions = [];
  pieces = new PieceTable();
  /** What the reader answers; null makes it read nothing. */
  suggestion = null;
  requests = [];
  /**
   * Handlers by route, such as "GET /pieces/:id". Each takes
   * `{ user, params, query, body }`; returning nothing answers 204.
   */
  routes = { ...createAccountRoutes(this), ...createPieceRoutes(this) };

  addRoutes(routes) {
    Object.assign(this.routes, routes);
  }

  addUser(fields = {}) {
    this.users.push({ ...buildUser(), password: randomUUID(), ...fields });
    return this.users.at(-1);
  }

  createSession(user) {
    this.sessions.push({
      user,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
    });
    return this.sessions.at(-1);
  }

  expireAccessTokens() {
    this.sessions.forEach(session => (session.accessToken = randomUUID()));
  }

  revokeSessions() {
    this.sessions = [];
  }

  listRequests(route) {
    return this.requests.filter(request => request.route.startsWith(route));
  }

  async handleRequest(request) {
    this.requests.push(request);
    try {
      const data = await this.callHandler(request);
      return data === undefined
        ? { status: 204 }
        : { status: 200, data: JSON.parse(JSON.stringify(data)) };
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      console.error(error);
      throw error;
    }
  }

  callHandler({ route, accessToken, query, body }) {
    const user = this.sessions.find(
      session => session.accessToken === accessToken,
    )?.user;
    if (!user && !route.startsWith('POST /auth/')) {
      throw new HttpError(401, 'unauthorized');
    }
    for (const [pattern, handler] of Object.entries(this.routes)) {
      const match = route.match(
        `^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
      );
      if (match) {
        return handler({ user, params: match.groups, query, body });
      }
    }
    throw new HttpError(404, 'not_found');
  }
}
