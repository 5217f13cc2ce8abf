import { act, fireEvent, screen } from '@testing-library/react-native';
import { draftList } from '../shared/records/drafts';
import { add, change } from '../shared/records/edits';
import { goTo, renderAppWithStore } from '../test/support/renderApp';

jest.useFakeTimers();

test('a remote change and an edit in the open sheet are both kept', async () => {
  const store = await renderAppWithStore();
  const commit = edit => act(async () => store.getState().commit([edit]));
  const menu = draftList({
    name: 'Spring',
    kind: 'menu',
    currency: 'GBP',
    targetPourCostPct: '20',
  });
  await commit(add(menu));
  await goTo('List', { listId: menu.id });
  fireEvent.press(screen.getByRole('button', { name: /^Edit/ }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Summer');

  await commit(change(menu, { targetPourCostPct: '25' }));
  await act(async () => fireEvent.press(screen.getByText('Save')));

  expect(store.getState().library.list.get(menu.id)).toMatchObject({
    name: 'Summer',
    targetPourCostPct: '25',
  });
});
