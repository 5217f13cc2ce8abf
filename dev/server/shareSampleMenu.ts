import type { Api } from '../../services/api';
import { PATHS } from '../../services/routes';
import { firstPush } from '../samples/firstPush';
import { withOwnIds } from '../samples/ownIds';
import { sampleBar } from '../samples/sampleBar';

/** Pushes the sample bar to the account behind `api`, and shares its menu with `teamId`. */
export async function shareSampleMenu(api: Api, teamId: string) {
  const records = withOwnIds(sampleBar());
  const recordIds = records
    .filter(record => record.entity === 'list' && record.kind === 'menu')
    .map(({ id }) => id);
  await api.post(PATHS.sync, { body: firstPush('seed', records) });
  await api.post(PATHS.teamRecords(teamId), { body: { recordIds } });
}
