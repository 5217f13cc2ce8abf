import { act, fireEvent, screen } from '@testing-library/react-native';
import { newList } from '../../shared/bar/listEdits';
import { add } from '../../shared/records/edits';
import { line, recipe } from '../../test/support/barRecords';
import { goTo, renderAppWithStore } from '../../test/support/renderApp';

jest.useFakeTimers();

const TEAM = { id: 'team', name: 'Main bar', currency: 'GBP' };

let store;

const setRole = role =>
  act(async () =>
    store.getState().transact(({ sync }) => ({
      sync: { ...sync, teams: [{ ...TEAM, role }] },
    })),
  );
const findList = name =>
  [...store.getState().library.list.values()].find(list => list.name === name);

beforeEach(async () => {
  store = await renderAppWithStore();
  await setRole('editor');
  const gimlet = recipe([line(50, 'Gin')], { name: 'Gimlet', teamId: TEAM.id });
  const menu = {
    ...newList(
      {
        name: 'Spring',
        kind: 'menu',
        currency: 'GBP',
        targetPourCostPct: '20',
      },
      [gimlet.id],
    ),
    teamId: TEAM.id,
  };
  await act(async () => store.getState().commit([add(gimlet), add(menu)]));
  await goTo('List', { listId: menu.id });
});

test('a name typed before a demotion can be saved as a private copy', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Edit menu' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Summer');

  await setRole('viewer');
  await act(async () =>
    fireEvent.press(screen.getByText('Save as my own copy')),
  );

  expect(findList('Summer')).toMatchObject({
    teamId: null,
    targetPourCostPct: null,
  });
});

test('a price typed just before a demotion is kept in a private copy', async () => {
  fireEvent.changeText(screen.getByLabelText('Price of Gimlet'), '11.50');

  await setRole('viewer');

  expect(findList('Spring (copy)')).toMatchObject({
    teamId: null,
    entries: [{ price: '11.5' }],
  });
});
