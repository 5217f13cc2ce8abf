import { failedWith, UNREACHABLE } from '../../services/api';
import { draftLine, draftRecipe } from '../../shared/records/drafts';
import { add, change, remove } from '../../shared/records/edits';
import { liveByName } from '../../shared/records/names';
import { fragileStore } from '../support/fragileStore';
import { syncPhone } from '../support/syncPhone';
import { badNetwork } from './badNetwork';

let written = 0;
const unique = () => String(1_000_000 + ++written);
const newLine = () =>
  draftLine({ id: unique(), freeText: 'Rum', amount: unique(), unit: 'ml' });

function someEdit(recipes, roll) {
  const recipe = recipes[roll(recipes.length)];
  if (!recipe || roll(15) === 0) {
    return add(draftRecipe({ name: unique(), lines: [newLine()] }));
  }
  const { lines } = recipe;
  const chosen = lines[roll(lines.length)];
  const changes = [
    { name: unique() },
    { glass: unique() },
    { lines: [...lines, newLine()] },
    {
      lines: lines.map(line =>
        line === chosen ? { ...line, amount: unique() } : line,
      ),
    },
    { lines: lines.filter(line => line !== chosen).reverse() },
  ];
  return roll(40) === 0
    ? remove(recipe)
    : change(recipe, changes[roll(changes.length)]);
}

/** A phone whose user edits at random, over a bad network, and which sometimes dies mid-save. */
export function bartender(url, token, roll, ledger) {
  const { disk, budget } = fragileStore();
  const phone = syncPhone(url, token, disk);

  function edit() {
    const saved = phone.commit(
      someEdit(liveByName(phone.state().library.recipe), roll),
    );
    saved.forEach(one => ledger.note(one, phone.state().clock.lastStamp));
  }
  const network = badNetwork(phone.api, roll, edit);

  async function act() {
    budget.writes = roll(8) === 0 ? roll(6) : Infinity;
    try {
      await (roll(3) === 0 ? phone.sync(network) : edit());
    } catch (error) {
      if (budget.writes < 0) {
        phone.restart();
      } else if (!failedWith(error, UNREACHABLE)) {
        throw error;
      }
    }
    budget.writes = Infinity;
  }

  return Object.assign(phone, { act });
}
