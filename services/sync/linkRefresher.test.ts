import { duplicateSpec } from '../../shared/bar/changes';
import { mergeProducts } from '../../shared/bar/mergeProducts';
import { getFollowedUrl } from '../../shared/links/following';
import { add } from '../../shared/records/edits';
import { line, product, recipe } from '../../test/support/barRecords';
import { createFollowedLink } from '../../test/support/followedLink';
import { startTestServer } from '../../test/support/testServer';
import { PATHS } from '../routes';

let server;
let source, link, phone, otherPhone, updateSource;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ source, link, phone, otherPhone, updateSource } =
    await createFollowedLink(server));
});
afterAll(() => server.close());

const getLines = device => device.getRecord('Gimlet').lines;
const changeLine = (device, index, fields) => ({
  lines: getLines(device).with(index, {
    ...getLines(device)[index],
    ...fields,
  }),
});
const getGimletUrl = () => getFollowedUrl(phone.getRecord('Gimlet'));

describe('importing', () => {
  test('the copy follows its link on the recipient’s other phone', () => {
    expect(otherPhone.describeLines('Gimlet')).toEqual([
      '50 House gin',
      '20 Cordial',
      '5 Lime',
    ]);
    expect(getFollowedUrl(otherPhone.getRecord('Gimlet'))).toBe(link.url);
  });

  test('the same link again changes nothing', async () => {
    expect(await otherPhone.importLink(link)).toEqual([]);
  });

  test('a second link to the same record makes no second copy', async () => {
    await phone.importLink(await source.createLink('Gimlet'));
    expect(phone.listRecords()).toHaveLength(otherPhone.listRecords().length);
  });

  test('an edited copy is left alone', async () => {
    phone.editRecord('Gimlet', { garnish: 'Mint' });
    expect(await phone.importLink(link)).toEqual([]);
  });

  test('an edited and deleted copy comes back as the source has it, and follows again', async () => {
    phone.editRecord('Gimlet', { garnish: 'Mint', deleted: true });
    await phone.sync();
    await phone.importLink(link);
    await updateSource('Gimlet', { glass: 'Coupe' });
    await otherPhone.sync();
    expect(otherPhone.getRecord('Gimlet')).toMatchObject({
      deleted: false,
      garnish: '',
      glass: 'Coupe',
    });
  });
});

describe('following', () => {
  test('an unchanged source writes nothing', async () => {
    await otherPhone.refreshLinks();
    expect(otherPhone.state().clock.changes).toBe(0);
  });

  test('a new ingredient arrives as free text, and matches are kept', async () => {
    await updateSource('Gimlet', {
      lines: [
        line(2, 'Absinthe'),
        ...changeLine(source, 0, { amount: '60' }).lines,
      ],
    });
    expect(phone.describeLines('Gimlet')).toEqual([
      '2 Absinthe',
      '60 House gin',
      '20 Cordial',
      '5 Lime',
    ]);
  });

  test('a replaced ingredient does not inherit the match', async () => {
    await updateSource(
      'Gimlet',
      changeLine(source, 0, { pantryItemId: undefined, freeText: 'Vodka' }),
    );
    expect(phone.describeLines('Gimlet')[0]).toBe('50 Vodka');
  });

  test('a recipe added to the list reuses earlier matches', async () => {
    const martini = recipe([line(60, source.getRecord('Gin'))], {
      name: 'Martini',
    });
    source.commit(add(martini));
    await updateSource('Classics', { entries: [{ id: martini.id, order: 0 }] });
    expect(phone.describeLines('Martini')).toEqual(['60 House gin']);
  });

  test('free text matched after the import keeps its match and follows on', async () => {
    phone.editRecord(
      'Gimlet',
      changeLine(phone, 2, {
        freeText: undefined,
        pantryItemId: phone.getRecord('House lime').id,
      }),
    );
    await updateSource('Gimlet', changeLine(source, 2, { amount: '10' }));
    expect(phone.describeLines('Gimlet')[2]).toBe('10 House lime');
  });

  test('the recipient’s menu prices survive an update', async () => {
    const entries = [
      { ...phone.getRecord('Classics').entries[0], price: '12' },
    ];
    phone.editRecord('Classics', { kind: 'menu', entries });
    await updateSource('Classics', { name: 'Standards' });
    expect(phone.getRecord('Standards')).toMatchObject({
      kind: 'menu',
      entries,
    });
  });

  test('merging a matched product does not end the following', () => {
    phone.commit(add(product('Dry gin', { id: '-' })));
    phone.commit(
      ...mergeProducts(
        ['Dry gin', 'House gin'].map(phone.getRecord),
        {},
        phone.state().library,
      ),
    );
    expect(getGimletUrl()).toBe(link.url);
  });
});

describe('the end of following', () => {
  test('a copy whose spec was changed takes no more updates', async () => {
    phone.editRecord(
      'Gimlet',
      changeLine(phone, 0, { pantryItemId: phone.getRecord('House lime').id }),
    );
    await updateSource('Gimlet', { glass: 'Coupe' });
    expect(phone.getRecord('Gimlet').glass).toBe('');
  });

  test('a revoked link leaves the copy as the recipient’s own', async () => {
    await source.api.delete(PATHS.share(link.token));
    await phone.refreshLinks();
    expect(getGimletUrl()).toBeNull();
    expect(getLines(phone)).toHaveLength(3);
  });

  test('a recipe taken off the list stays, as the recipient’s own', async () => {
    await updateSource('Classics', { entries: [] });
    expect(getGimletUrl()).toBeNull();
    expect(phone.getRecord('Gimlet').deleted).toBe(false);
  });

  test('a duplicate of a copy does not follow', () => {
    const [{ after }] = phone.commit(
      add(duplicateSpec(phone.getRecord('Gimlet'), phone.state().library)),
    );
    expect(getFollowedUrl(after)).toBeNull();
  });

  test('a copy shared with a team does not carry the link’s token', async () => {
    const team = await phone.api.post(PATHS.teams, { body: { name: 'Bar' } });
    await phone.api.post(PATHS.teamRecords(team.id), {
      body: { recordIds: [phone.getRecord('Classics').id] },
    });
    await phone.sync();
    expect(JSON.stringify(phone.listRecords())).not.toContain(link.token);
  });
});

describe('an edit made offline on another phone', () => {
  const EDITED_LINES = ['45 House gin', '20 Cordial', '5 Lime'];
  beforeEach(() => {
    otherPhone.clock.skewMs = -86_400_000;
    otherPhone.editRecord(
      'Gimlet',
      changeLine(otherPhone, 0, { amount: '45' }),
    );
  });

  test.each([
    ['changed the same measure', () => changeLine(source, 0, { amount: '60' })],
    ['replaced the edited line', () => ({ lines: [line(50, 'Vodka')] })],
  ])('beats a later update that %s', async (_name, getFields) => {
    await updateSource('Gimlet', getFields());
    await otherPhone.refreshLinks();
    await phone.refreshLinks();
    expect(phone.describeLines('Gimlet')).toEqual(EDITED_LINES);
    expect(otherPhone.getRecord('Gimlet')).toEqual(phone.getRecord('Gimlet'));
  });

  test('beats an update that is pushed after it', async () => {
    source.editRecord('Gimlet', { lines: [line(50, 'Vodka')] });
    await source.sync();
    await phone.importLink(link);
    await otherPhone.sync();
    await phone.sync();
    expect(phone.describeLines('Gimlet')).toEqual(EDITED_LINES);
  });

  test('merges with an edit that was made on top of an update', async () => {
    await updateSource('Gimlet', { lines: [line(50, 'Vodka')] });
    phone.editRecord('Gimlet', changeLine(phone, 0, { amount: '10' }));
    await phone.sync();
    await otherPhone.sync();
    expect(otherPhone.describeLines('Gimlet')).toEqual(
      expect.arrayContaining(['45 House gin', '10 Vodka']),
    );
  });
});
