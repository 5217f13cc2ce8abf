import { checkProposal } from '../../../../shared/assistant/checkProposal';
import { createFormat } from '../../../../shared/bar/format';
import { libraryOf } from '../../../../shared/records/library';
import { createProposalRecords } from '../../../../test/support/proposalRecords';
import { summarizeProposal } from './summarizeProposal';

const records = createProposalRecords();
const { gin, campari, negroni, menu } = records;

function summarizeAction(action, teamId = null) {
  const context = {
    library: libraryOf(
      Object.values(records).map(record => ({ ...record, teamId })),
    ),
    currency: 'GBP',
    teams: [{ id: 'viewed', role: 'viewer', currency: 'GBP' }],
    format: createFormat({ tag: 'en-GB', decimalSeparator: '.', unit: 'ml' }),
    newRecipeIds: [],
  };
  return summarizeProposal(
    action.kind,
    checkProposal({ id: 'proposal-1', action }, context),
    context,
  );
}

test('a price change shows the price and pour cost before and after', () => {
  const { rows } = summarizeAction({
    kind: 'menuPrices',
    listId: menu.id,
    prices: [{ recipeId: negroni.id, price: '12' }],
  });
  expect(rows).toEqual([
    {
      label: 'Negroni',
      detail: 'Pour cost 24.0% → 20.0%',
      before: '£10.00',
      after: '£12.00',
    },
  ]);
});

test('a recipe change shows the changed lines and their effect', () => {
  const { rows, totals } = summarizeAction({
    kind: 'recipeChange',
    recipeId: negroni.id,
    lines: [
      { pantryItemId: gin.id, amount: '60', unit: 'ml' },
      { pantryItemId: campari.id, amount: '30', unit: 'ml' },
    ],
  });
  expect([...rows, ...totals]).toMatchObject([
    { label: 'Vermouth', detail: 'Removed' },
    { label: 'Gin', before: '30 ml', after: '60 ml' },
    { label: 'ABV', before: '27%', after: '35%' },
    { label: 'Cost per serve', before: '£2.40', after: '£3.00' },
  ]);
});

test('a viewer sees no cost for a team recipe', () => {
  const { rows } = summarizeAction(
    { kind: 'list', name: 'To learn', recipeIds: [negroni.id] },
    'viewed',
  );
  expect(rows).toEqual([{ label: 'Negroni', detail: '27% ABV' }]);
});
