import { firstPush } from '../../../../dev/samples/firstPush';
import { withOwnIds } from '../../../../dev/samples/ownIds';
import { sampleBar } from '../../../../dev/samples/sampleBar';
import { PATHS } from '../../../../services/routes';
import { draftProduct } from '../../../../shared/records/drafts';
import { createSender } from '../shares';
import { createTeam } from '../teams';
import { callApi } from '../users';

const createDuplicates = () =>
  ['Peach bitters', 'peach bitters.'].map((name, index) =>
    draftProduct({ name, abv: String(35 + index), currency: 'GBP' }),
  );

/** Creates a team owner who holds `samples`. `share` and `invite` come from other accounts. */
export async function createFixture(
  samples = sampleBar(),
  teamName = 'Main bar',
) {
  const records = withOwnIds([...samples, ...createDuplicates()]);

  /** `key` names a sample record, such as "negroni". */
  function getId(key: string) {
    const record = records.find(({ id }) => id.startsWith(`sample-${key}--`));
    if (!record) {
      throw new Error(`No sample record has the key "${key}"`);
    }
    return record.id;
  }

  const [team, otherTeam, sender] = await Promise.all([
    createTeam({ name: teamName }),
    createTeam({ name: teamName }),
    createSender(),
  ]);
  await callApi(team.owner, 'POST', PATHS.sync, firstPush('seed', records));
  await callApi(team.owner, 'POST', PATHS.teamRecords(team.id), {
    recordIds: [getId('menu')],
  });
  await callApi(team.owner, 'POST', PATHS.shares, {
    targetType: 'list',
    targetId: getId('menu'),
  });
  const share = await sender.createLink('list');
  return { team, share, invite: await otherTeam.createInvite('editor'), getId };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
