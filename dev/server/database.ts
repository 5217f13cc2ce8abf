import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const LOCAL_HOSTS = ['127.0.0.1', '/var/run/postgresql', '/tmp'];

const ADVICE = `No PostgreSQL server let us in. Either:
  - start one (brew services start postgresql, or sudo service postgresql start)
    and, on Linux, give yourself a role: sudo -u postgres createuser --createdb "$USER"
  - or set DATABASE_URL=postgres://user:password@host:5432/database`;

/** pg reads PGPASSWORD and PGSSLMODE itself. */
function candidateUrls(): string[] {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER, PGDATABASE } = process.env;
  if (DATABASE_URL) {
    return [DATABASE_URL];
  }
  const users = PGUSER ? [PGUSER] : [userInfo().username, 'postgres'];
  return (PGHOST ? [PGHOST] : LOCAL_HOSTS).flatMap(host =>
    users.map(user => {
      const query = new URLSearchParams({ host, port: PGPORT ?? '5432', user });
      return `postgres://localhost/${PGDATABASE ?? 'postgres'}?${query}`;
    }),
  );
}

async function connect() {
  const reasons = new Set<string>();
  for (const url of candidateUrls()) {
    const client = new Client({
      connectionString: url,
      connectionTimeoutMillis: 10_000,
    });
    try {
      await client.connect();
      return { client, url };
    } catch (error) {
      reasons.add(`  ${String(error)}`);
      await client.end();
    }
  }
  throw new Error([ADVICE, 'What went wrong:', ...reasons].join('\n'));
}

/** Runs `work` on the server, and gives the address of the named database there. */
async function administer(
  name: string,
  work: (client: Client, quotedName: string) => Promise<unknown>,
): Promise<string> {
  const { client, url } = await connect();
  try {
    await work(client, escapeIdentifier(name));
  } finally {
    await client.end();
  }
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(name, (client, quoted) =>
    client.query(`DROP DATABASE IF EXISTS ${quoted} WITH (FORCE)`),
  );
}

/** Gives the database's address, making it first unless it is already there. */
export function createDatabase(name: string): Promise<string> {
  return administer(name, async (client, quoted) => {
    const found = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (!found.rowCount) {
      // A server set up without a locale would otherwise give SQL_ASCII.
      await client.query(
        `CREATE DATABASE ${quoted} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}
