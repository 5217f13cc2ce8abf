import { draftLine, draftRecipe } from '../../shared/records/drafts';
import { add, change, remove } from '../../shared/records/edits';
import { liveByName } from '../../shared/records/names';

let valueCount = 0;
const createUniqueValue = () => String(1_000_000 + ++valueCount);
const createLine = () =>
  draftLine({
    id: createUniqueValue(),
    freeText: 'Rum',
    amount: createUniqueValue(),
    unit: 'ml',
  });

function createRandomEdit(recipes, roll) {
  const recipe = recipes[roll(recipes.length)];
  if (!recipe || roll(15) === 0) {
    return add(
      draftRecipe({ name: createUniqueValue(), lines: [createLine()] }),
    );
  }
  const { lines } = recipe;
  const chosen = lines[roll(lines.length)];
  const changes = [
    { name: createUniqueValue() },
    { glass: createUniqueValue() },
    { lines: [...lines, createLine()] },
    {
      lines: lines.map(line =>
        line === chosen ? { ...line, amount: createUniqueValue() } : line,
      ),
    },
    { lines: lines.filter(line => line !== chosen).reverse() },
  ];
  return roll(40) === 0
    ? remove(recipe)
    : change(recipe, changes[roll(changes.length)]);
}

export function commitRandomEdit(phone, roll, ledger) {
  const saved = phone.commit(
    createRandomEdit(liveByName(phone.state().library.recipe), roll),
  );
  saved.forEach(edit => ledger.note(edit, phone.state().clock.lastStamp));
}
