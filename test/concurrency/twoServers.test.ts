import { Client } from 'pg';
import { firstPush } from '../../dev/samples/firstPush';
import { largeLibrary } from '../../dev/samples/largeLibrary';
import { withOwnIds } from '../../dev/samples/ownIds';
import { startApi } from '../../dev/server/apiProcess';
import { createDatabase, dropDatabase } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { clientOf, uniqueName } from '../support/testServer';
import { until } from '../support/until';

jest.setTimeout(120_000);

const WRITERS = 20;
const PUSHES_EACH_SIDE_OF_THE_KILL = 60;
const database = uniqueName('pourbook_test');

let mailbox, postgres, survivor, doomed;

beforeAll(async () => {
  const databaseUrl = await createDatabase(database);
  mailbox = await startMailbox();
  postgres = new Client(databaseUrl);
  await postgres.connect();
  [survivor, doomed] = await Promise.all(
    ['survivor', 'doomed'].map(name => {
      const address = new URL(databaseUrl);
      address.searchParams.set('application_name', name);
      return startApi({ databaseUrl: address.href, smtpUrl: mailbox.smtpUrl });
    }),
  );
});

afterAll(async () => {
  await Promise.all([
    survivor?.stop(),
    doomed?.stop(),
    postgres.end(),
    mailbox.close(),
  ]);
  await dropDatabase(database);
});

async function waitingForRecipes() {
  await postgres.query('SELECT pg_stat_clear_snapshot()');
  const { rows } = await postgres.query(
    `SELECT application_name FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event = 'relation'`,
  );
  return rows.map(row => row.application_name);
}

/** Stalls writes to recipes, and kills the doomed server if it is the one caught half-way through a push. */
async function killedMidPush() {
  await postgres.query('BEGIN; LOCK TABLE recipes IN SHARE MODE');
  await until(async () => (await waitingForRecipes()).length > 0);
  const caught = (await waitingForRecipes()).includes('doomed');
  if (caught) {
    await doomed.stop('SIGKILL');
  }
  await postgres.query('COMMIT');
  return caught;
}

it('shows a polling reader every record from 20 writers on two servers, one killed mid-push', async () => {
  const { token } = await clientOf(doomed.url).register();
  const written = [];
  const read = [];
  const cutOff = [];
  let pushes = 0;
  let running = true;
  let since = '';

  /** Even turns go to the doomed server, and to the survivor if it doesn't answer. */
  async function call(turn, method, path, body?) {
    const ask = ({ url }) =>
      clientOf(url).request(method, path, { token, body });
    const reply = await (turn % 2
      ? ask(survivor)
      : ask(doomed).catch(() => {
          cutOff.push(method);
          return ask(survivor);
        }));
    expect(reply).toMatchObject({ status: 200 });
    return reply.body;
  }

  // Each record is written once, so that no later edit can hide a missed one.
  async function write(writer) {
    // Small pushes would overtake large ones, if anything let them.
    const records = largeLibrary({
      recipes: 1 + (writer % 5) * 10,
      products: 2,
    });
    while (running) {
      const body = firstPush(`phone-${writer}`, withOwnIds(records));
      const { results } = await call(writer, 'POST', '/sync', body);
      expect(results.filter(({ status }) => status >= 400)).toEqual([]);
      written.push(...body.changes.map(({ record }) => `${record.id} v1`));
      pushes += 1;
    }
  }

  async function catchUp(turn) {
    for (let more = true; more;) {
      const page = await call(
        turn,
        'GET',
        `/sync?${new URLSearchParams({ since })}`,
      );
      read.push(...page.records.map(({ id, version }) => `${id} v${version}`));
      since = page.cursor;
      more = page.remaining > 0;
    }
  }

  async function poll() {
    for (let turn = 0; running; turn++) {
      await catchUp(turn);
    }
  }

  async function direct() {
    await until(() => pushes >= PUSHES_EACH_SIDE_OF_THE_KILL);
    expect(cutOff).toEqual([]);
    await until(() => read.length > 0);
    await until(killedMidPush);
    pushes = 0;
    await until(() => pushes >= PUSHES_EACH_SIDE_OF_THE_KILL);
  }

  await Promise.all([
    ...Array.from({ length: WRITERS }, (_, writer) => write(writer)),
    poll(),
    direct().finally(() => (running = false)),
  ]);
  await catchUp(1);

  expect(cutOff).toContain('POST');
  expect(read.sort()).toEqual(written.sort());
});
