import { failedWith, UNREACHABLE } from '../../services/api';
import { fragileStore } from '../support/fragileStore';
import { syncPhone } from '../support/syncPhone';
import { badNetwork } from './badNetwork';

/** A phone that calls `commitRandomEdit` or syncs over a lossy network, and sometimes crashes mid-write. */
export function createUnreliablePhone(url, token, roll, commitRandomEdit) {
  const { disk, budget } = fragileStore();
  const phone = syncPhone(url, token, disk);
  const commitEdit = () => commitRandomEdit(phone);
  const network = badNetwork(phone.api, roll, commitEdit);

  async function runStep() {
    budget.writes = roll(8) === 0 ? roll(6) : Infinity;
    try {
      await (roll(3) === 0 ? phone.sync(network) : commitEdit());
    } catch (error) {
      if (budget.writes < 0) {
        phone.restart();
      } else if (!failedWith(error, UNREACHABLE)) {
        throw error;
      }
    }
    budget.writes = Infinity;
  }

  return Object.assign(phone, { runStep });
}
