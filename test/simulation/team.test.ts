import { PATHS } from '../../services/routes';
import {
  findRecord,
  getDependencyIds,
} from '../../shared/records/dependencies';
import { add, change } from '../../shared/records/edits';
import { recordsIn } from '../../shared/records/library';
import { getAccess } from '../../shared/teams/access';
import { line, product, recipe } from '../support/barRecords';
import { syncPhone } from '../support/syncPhone';
import { startTestServer } from '../support/testServer';
import { createTestTeam } from '../support/testTeam';
import { dieFor, SEEDS } from './seeds';
import { createUnreliablePhone } from './unreliablePhone';

const STEP_COUNT = 90;

let server;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.dataSource.query('DELETE FROM attempt_counts'));
afterAll(() => server.close());

const pickRandom = (items, roll) => items[roll(items.length)];
const getAmounts = library =>
  [...library.recipe.values()].flatMap(({ lines }) =>
    lines.map(({ amount }) => amount),
  );

/** Every edit adds a line with a unique amount, so a lost edit shows as a missing amount. */
function commitNewLine(phone, amount, roll) {
  const { library, sync } = phone.state();
  const editable = [...library.recipe.values()].filter(
    ({ teamId }) => getAccess(teamId, sync.teams).canEdit,
  );
  const target = roll(6) > 0 && pickRandom(editable, roll);
  const existing =
    roll(3) > 0 && pickRandom([...library.product.values()], roll);
  const ingredient =
    existing ||
    product(`Product ${amount}`, {
      teamId: target && roll(2) ? target.teamId : null,
    });
  const newLine = line(amount, ingredient);
  phone.commit(
    ...(existing ? [] : [add(ingredient)]),
    target
      ? change(target, { lines: [...target.lines, newLine] })
      : add(recipe([newLine])),
  );
}

async function changeMembership(team, member, roll) {
  const role = pickRandom(
    ['editor', 'viewer', null].filter(candidate => candidate !== member.role),
    roll,
  );
  if (role === null) {
    await team.removeMember(member);
  } else {
    await (member.role
      ? team.setRole(member, role)
      : team.addMember(member, role));
  }
  member.role = role;
}

async function shareRandomRecipe(team, { phone }, roll) {
  await phone.sync();
  await phone.sync();
  const target = pickRandom([...phone.state().library.recipe.values()], roll);
  if (target) {
    await phone.api.post(PATHS.teamRecords(team.id), {
      body: { recordIds: [target.id] },
    });
  }
}

describe.each(SEEDS)(
  'with members joining, changing role and leaving (seed %i)',
  seed => {
    let users;

    beforeAll(async () => {
      const roll = dieFor(seed);
      const team = await createTestTeam(server);
      let lineCount = 0;
      users = ['owner', 'editor', 'viewer'].map(role => {
        const savedAmounts = [];
        const createPhone = () =>
          createUnreliablePhone(server.url, team[role].token, roll, phone => {
            commitNewLine(phone, String(++lineCount), roll);
            savedAmounts.push(String(lineCount));
          });
        return {
          ...team[role],
          role,
          savedAmounts,
          phones: [createPhone(), createPhone()],
        };
      });

      for (let step = 0; step < STEP_COUNT; step++) {
        const user = pickRandom(users, roll);
        if (roll(8) === 0 && user.role !== 'owner') {
          await changeMembership(team, user, roll);
        } else if (roll(6) === 0 && ['owner', 'editor'].includes(user.role)) {
          await shareRandomRecipe(team, user, roll);
        } else {
          await pickRandom(user.phones, roll).runStep();
        }
      }

      const phones = users.flatMap(user => user.phones);
      for (const phone of [...phones, ...phones, ...phones]) {
        await phone.sync();
      }
      for (const user of users) {
        const newPhone = syncPhone(server.url, user.token);
        await newPhone.sync();
        user.library = newPhone.state().library;
      }
    });
    afterAll(() => (users = []));

    test('each user’s phones converge', () => {
      for (const { phones, library } of users) {
        for (const phone of phones) {
          phone.restart();
          expect(phone.state().outbox.size).toBe(0);
          expect(phone.state().library).toEqual(library);
        }
      }
    });

    test('every edit is in the team or with its author', () => {
      for (const { savedAmounts, library } of users) {
        const keptAmounts = [
          ...getAmounts(library),
          ...getAmounts(users[0].library),
        ];
        expect(
          savedAmounts.filter(amount => !keptAmounts.includes(amount)),
        ).toEqual([]);
      }
    });

    test('references resolve, and a team’s stay inside it', () => {
      for (const { library } of users) {
        const hasBrokenReference = record =>
          getDependencyIds(record)
            .map(id => findRecord(library, id))
            .some(
              target =>
                !target || (record.teamId && target.teamId !== record.teamId),
            );
        expect(recordsIn(library).filter(hasBrokenReference)).toEqual([]);
      }
    });

    test('only owners and editors hold the team’s prices', () => {
      const pricedProducts = users
        .filter(({ role }) => !['owner', 'editor'].includes(role))
        .flatMap(({ library }) => [...library.product.values()])
        .filter(({ teamId, price }) => teamId && price);
      expect(pricedProducts).toEqual([]);
    });
  },
);
