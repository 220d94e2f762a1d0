import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/exergo_dev`;

/** DATABASE_URL or the local default, optionally for another database name. */
export function getDatabaseUrl(databaseName?: string) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_URL);
  url.pathname = databaseName ?? (url.pathname.slice(1) || 'exergo_dev');
  return url.toString();
}

/** Runs `callback` on the maintenance database of the same PostgreSQL server. */
async function runAsAdministrator(
  callback: (client: Client) => Promise<unknown>,
) {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  await callback(client).finally(() => client.end());
}

function getDatabaseName(databaseUrl: string) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function ensureDatabase(databaseUrl: string) {
  const name = getDatabaseName(databaseUrl);
  return runAsAdministrator(async client => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string) {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runAsAdministrator(client =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
