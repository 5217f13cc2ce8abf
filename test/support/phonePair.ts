import { draftLine, draftRecipe } from '../../shared/records/drafts';
import { add, change } from '../../shared/records/edits';
import { syncPhone } from './syncPhone';

export const createLine = freeText =>
  draftLine({ freeText, amount: '30', unit: 'ml' });

/** Two phones of one new user, both holding a Negroni and `extraRecords`. */
export async function createPhonePair(server, ...extraRecords) {
  const { token } = await server.register();
  const { id } = draftRecipe({ name: '' });
  const [a, b] = [0, 1].map(() => {
    const phone = syncPhone(server.url, token);
    const getNegroni = () => phone.state().library.recipe.get(id);
    return Object.assign(phone, {
      getNegroni,
      edit: fields => phone.commit(change(getNegroni(), fields)),
    });
  });
  const syncBoth = async () => {
    for (const phone of [a, b, a]) {
      await phone.sync();
    }
    expect(b.state().library).toEqual(a.state().library);
  };
  a.commit(
    add(draftRecipe({ id, name: 'Negroni', lines: [createLine('Gin')] })),
    ...extraRecords.map(add),
  );
  await syncBoth();
  return { a, b, syncBoth, token };
}
