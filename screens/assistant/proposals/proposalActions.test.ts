import { add, change } from '../../../shared/records/edits';
import { liveByName } from '../../../shared/records/names';
import { mergeChange } from '../../../shared/sync/merge';
import { openLibraryStore } from '../../../stores/libraryStore';
import { memoryStorage } from '../../../test/support/memoryStorage';
import {
  createProposal,
  createProposalRecords,
} from '../../../test/support/proposalRecords';
import {
  applyProposal,
  dequeueStatuses,
  readStatusQueue,
  setProposalStatus,
  undoProposal,
} from './proposalActions';

const records = createProposalRecords();
const NEW_RECIPE = {
  kind: 'recipe',
  name: 'Highball',
  method: 'Build.',
  dilutionPct: '0',
  lines: [{ pantryItemId: records.gin.id, amount: '50', unit: 'ml' }],
};
const GARNISH_CHANGE = {
  kind: 'recipeChange',
  recipeId: records.negroni.id,
  garnish: 'Lemon twist',
};

function createPhone(action, nowMs = 1_000) {
  const storage = memoryStorage().open('local');
  const openStore = () =>
    openLibraryStore(storage, { unit: 'ml', currency: 'GBP' }, () => nowMs);
  const store = openStore();
  store.getState().commit(Object.values(records).map(add));
  return {
    store,
    openStore,
    proposal: createProposal(action, store.getState().library),
  };
}

const findRecipe = (store, name) =>
  liveByName(store.getState().library.recipe).find(
    recipe => recipe.name === name,
  );
const editRecipe = (store, name, fields) =>
  store.getState().commit([change(findRecipe(store, name), fields)]);

test('a second Apply after a restart does not overwrite a later edit', () => {
  const { store, openStore, proposal } = createPhone(GARNISH_CHANGE);
  applyProposal(store, proposal);
  editRecipe(store, 'Negroni', { garnish: 'Orange peel' });
  const restartedStore = openStore();
  applyProposal(restartedStore, proposal);
  expect(findRecipe(restartedStore, 'Negroni').garnish).toBe('Orange peel');
});

test('a later Apply on an offline phone merges into the edited record', () => {
  const first = createPhone(NEW_RECIPE);
  applyProposal(first.store, first.proposal);
  editRecipe(first.store, 'Highball', { method: 'Stir.' });
  const second = createPhone(NEW_RECIPE, 9_000);
  applyProposal(second.store, second.proposal);

  const edited = findRecipe(first.store, 'Highball');
  const record = findRecipe(second.store, 'Highball');
  const paths = second.store.getState().outbox.get(edited.id);
  expect(mergeChange(edited, { record, paths })).toEqual(edited);
});

test('a proposal that the server reports as applied is not applied again', () => {
  const { store, proposal } = createPhone(NEW_RECIPE);
  applyProposal(store, { ...proposal, status: 'applied' });
  expect(findRecipe(store, 'Highball')).toBeUndefined();
});

test('a dismissed proposal is not applied', () => {
  const { store, proposal } = createPhone(NEW_RECIPE);
  setProposalStatus(store, proposal.id, 'dismissed');
  applyProposal(store, proposal);
  expect(findRecipe(store, 'Highball')).toBeUndefined();
});

test('Apply throws if the record has changed since the proposal', () => {
  const { store, proposal } = createPhone(GARNISH_CHANGE);
  editRecipe(store, 'Negroni', { garnish: 'Olive' });
  expect(() => applyProposal(store, proposal)).toThrow(/changed/);
  expect(findRecipe(store, 'Negroni').garnish).toBe('Olive');
});

test('Undo after a restart reverts the change and keeps later edits', () => {
  const { store, openStore, proposal } = createPhone(GARNISH_CHANGE);
  applyProposal(store, proposal);
  editRecipe(store, 'Negroni', { glass: 'Rocks' });
  const restartedStore = openStore();
  undoProposal(restartedStore, proposal);
  expect(findRecipe(restartedStore, 'Negroni')).toMatchObject({
    garnish: 'Orange peel',
    glass: 'Rocks',
  });
});

describe('a change that adds, removes and reorders lines', () => {
  const action = {
    ...GARNISH_CHANGE,
    lines: [
      { freeText: 'Mezcal', abv: '45', amount: '30', unit: 'ml' },
      {
        pantryItemId: records.vermouth.id,
        amount: '25',
        unit: 'ml',
        atService: true,
      },
      { pantryItemId: records.campari.id, amount: '20', unit: 'ml' },
    ],
  };

  test('is reverted by Undo', () => {
    const { store, proposal } = createPhone(action);
    applyProposal(store, proposal);
    undoProposal(store, proposal);
    expect(findRecipe(store, 'Negroni').lines).toEqual(
      records.negroni.lines.map(line => ({
        ...line,
        order: expect.any(Number),
      })),
    );
  });

  test('can be applied again after Undo', () => {
    const { store, proposal } = createPhone(action);
    applyProposal(store, proposal);
    undoProposal(store, proposal);
    applyProposal(store, proposal);
    expect(findRecipe(store, 'Negroni').lines).toMatchObject(action.lines);
  });
});

test('Apply after Undo restores a created record with the edits made to it', () => {
  const { store, proposal } = createPhone(NEW_RECIPE);
  applyProposal(store, proposal);
  editRecipe(store, 'Highball', { glass: 'Collins' });
  undoProposal(store, proposal);
  expect(findRecipe(store, 'Highball')).toBeUndefined();
  applyProposal(store, proposal);
  expect(findRecipe(store, 'Highball').glass).toBe('Collins');
});

test('a status that changes during its report stays queued', () => {
  const { store, proposal } = createPhone(NEW_RECIPE);
  applyProposal(store, proposal);
  const reported = readStatusQueue(store.getState());
  undoProposal(store, proposal);
  dequeueStatuses(store, reported);
  expect(readStatusQueue(store.getState())).toEqual({
    [proposal.id]: 'pending',
  });
});

test('Undo removes a drink that was added to a list', () => {
  const { menu, gimlet } = records;
  const { store, proposal } = createPhone({
    kind: 'listAddition',
    listId: menu.id,
    recipeIds: [gimlet.id],
  });
  applyProposal(store, proposal);
  undoProposal(store, proposal);
  expect(store.getState().library.list.get(menu.id).entries).toEqual(
    menu.entries,
  );
});
