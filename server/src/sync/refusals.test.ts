import { draftList, draftRecipe } from '../../../shared/records/drafts';
import { add } from '../../../shared/records/edits';
import { unsentChanges } from '../../../stores/sync/queue';
import { createLine, createPhonePair } from '../../../test/support/phonePair';
import { syncPhone } from '../../../test/support/syncPhone';
import { startTestServer } from '../../../test/support/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('an invalid edit stays on the phone, needing attention, and blocks no other', async () => {
  const { a, b, syncBoth } = await createPhonePair(server);
  const createSixtyLines = () => ({
    lines: Array.from({ length: 60 }, () => createLine('Rum')),
  });
  a.edit(createSixtyLines());
  await a.sync();
  b.edit(createSixtyLines());
  b.commit(add(draftRecipe({ name: 'Sour' })));
  await b.sync();
  b.restart();
  const { id, lines } = b.getNegroni();
  expect([...b.state().outbox.keys()]).toEqual([id]);
  expect(b.state().sync.refusals[id].message).toBe(
    'lines: Use 100 rows or fewer',
  );
  b.edit({ lines: lines.slice(0, 5) });
  await syncBoth();
  expect(a.getNegroni().lines).toHaveLength(65);
  expect(b.state().sync.refusals).toEqual({});
});

test('another user’s ids and cursor give nothing, and the refused edit becomes a private copy', async () => {
  const { a } = await createPhonePair(server);
  const foreignRecipe = a.getNegroni();
  const other = syncPhone(server.url, (await server.register()).token);
  other.commit(
    add({ ...foreignRecipe, name: 'Mine' }),
    add(
      draftList({
        name: 'List',
        currency: 'GBP',
        entries: [{ id: foreignRecipe.id, order: 0 }],
      }),
    ),
  );
  const since = a.state().sync.cursor;
  const [foreignIdChange] = unsentChanges(other.state());
  const foreignTeamChange = {
    ...foreignIdChange,
    record: {
      ...foreignIdChange.record,
      id: 'new-record',
      teamId: foreignRecipe.ownerId,
    },
  };
  expect(await other.api.get(`/sync?since=${since}`)).toMatchObject({
    records: [],
  });
  expect(
    (
      await other.api.post('/sync', {
        body: {
          device: 'x',
          since,
          changes: [foreignIdChange, foreignTeamChange],
        },
      })
    ).results,
  ).toEqual([{ status: 403 }, { status: 403 }]);

  await other.sync();
  await a.sync();
  const { library, sync, outbox } = other.state();
  const copies = [...library.recipe.values()];
  expect([...a.state().library.recipe.values()]).toEqual([foreignRecipe]);
  expect(copies).toMatchObject([{ name: 'Mine', version: 1 }]);
  expect([...library.list.values()]).toMatchObject([
    { entries: [{ id: copies[0].id }] },
  ]);
  expect([sync.keptCopies, outbox.size]).toEqual([[copies[0].id], 0]);
});

test.each([
  ['since', { device: 'x', changes: [], since: 'not a cursor' }],
  ['device', { device: 7, changes: [] }],
  ['changes', { device: 'x' }],
  ['changes', { device: 'x', changes: 'all' }],
  ['changes', { device: 'x', changes: Array(1_001).fill(0) }],
])('a bad %s is refused by name', async (field, body) => {
  const reply = await server.request('POST', '/sync', {
    ...(await server.register()),
    body,
  });
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([
    400,
    [field],
  ]);
});

test('each change of a push is answered alone', async () => {
  const { a } = await createPhonePair(server);
  const createChange = fields => ({
    record: { ...a.getNegroni(), id: 'twice', ...fields },
    paths: { '*': 1 },
  });
  const changes = [
    null,
    createChange({ name: 'a\0' }),
    createChange({ glass: '\ud800' }),
    createChange({ dilutionPct: 20 }),
    createChange(),
    createChange(),
  ];
  const { results } = await a.api.post('/sync', {
    body: { device: 'x', changes },
  });
  expect(
    results.map(({ status, message }) => message?.split(':')[0] ?? status),
  ).toEqual(['paths', 'name', 'glass', 'dilutionPct', 201, 200]);
});
