// Builds the server for production, checks what went into the build, and signs up on it.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { startApi } from '../dev/server/apiProcess';
import { createDatabase, dropDatabase } from '../dev/server/database';
import { startMailbox } from '../dev/server/mailbox';
import { dependencies } from '../server/package.json';
import { createApi } from '../services/api';
import { PATHS } from '../services/routes';

const DIST = 'server/dist';
const PRODUCT_FILE = /^(server[\\/]src|shared)[\\/](?!.*\.test\.)/;
const REQUIRED_PACKAGE = /require\("((?:@[\w-]+\/)?\w[\w.-]*)["/]/g;

function checkContents() {
  const scripts = readdirSync(DIST, {
    recursive: true,
    encoding: 'utf8',
  }).filter(file => file.endsWith('.js'));
  for (const file of scripts) {
    assert.match(file, PRODUCT_FILE, `The build must not hold ${file}`);
    const source = readFileSync(path.join(DIST, file), 'utf8');
    for (const [, name = ''] of source.matchAll(REQUIRED_PACKAGE)) {
      assert(
        name in dependencies,
        `${file} needs ${name}, which server/package.json does not list`,
      );
    }
  }
}

async function checkItRuns() {
  const database = `pourbook_build_${process.pid}`;
  const databaseUrl = await createDatabase(database);
  const { smtpUrl, codeFor, close } = await startMailbox();
  const body = {
    email: 'bar@example.com',
    password: 'two dashes',
    displayName: 'Bartender',
  };
  try {
    const api = await startApi({ databaseUrl, smtpUrl, from: 'build' });
    await createApi({ baseUrl: api.url })
      .post(PATHS.register, { body })
      .then(() => codeFor(body.email))
      .then(() =>
        fetch(`${api.url}/fonts/Fraunces-Bold.ttf`, { method: 'HEAD' }),
      )
      .then(font => assert(font.ok, 'The build must serve the fonts'))
      .finally(api.stop);
  } finally {
    await Promise.all([close(), dropDatabase(database)]);
  }
}

rmSync(DIST, { recursive: true, force: true });
execSync('npm run build -w server', { stdio: 'inherit' });
checkContents();
checkItRuns().then(() => console.log('The server’s production build works.'));
