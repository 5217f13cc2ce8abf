import { syncPhone } from '../support/syncPhone';
import { startTestServer } from '../support/testServer';
import { createLedger } from './ledger';
import { commitRandomEdit } from './randomEdits';
import { dieFor, SEEDS } from './seeds';
import { createUnreliablePhone } from './unreliablePhone';

const STEPS = 70;
const SKEWS_MS = [0, 600, -90_000, 90_000, -3e10, 3e10];

let server;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.dataSource.query('DELETE FROM attempt_counts'));
afterAll(() => server.close());

test.each(SEEDS)(
  'three phones converge with every winning edit (seed %i)',
  async seed => {
    const roll = dieFor(seed);
    const ledger = createLedger();
    const { token } = await server.register();
    const phones = [0, 1, 2].map(() =>
      createUnreliablePhone(server.url, token, roll, phone =>
        commitRandomEdit(phone, roll, ledger),
      ),
    );
    const clocksAreRight = seed % 3 === 0;

    for (let step = 0; step < STEPS; step++) {
      const phone = phones[roll(phones.length)];
      if (!clocksAreRight && roll(8) === 0) {
        phone.clock.skewMs = SKEWS_MS[roll(SKEWS_MS.length)];
      }
      await phone.runStep();
    }

    const newcomer = syncPhone(server.url, token);
    for (const phone of [...phones, ...phones, newcomer]) {
      await phone.sync();
    }
    const { library } = newcomer.state();
    for (const phone of phones) {
      phone.restart();
      expect(phone.state().outbox.size).toBe(0);
      expect(phone.state().library).toEqual(library);
    }
    ledger.check(library, clocksAreRight);
  },
);
