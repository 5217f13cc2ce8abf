import { PATHS } from '../../services/routes';
import { createLinkRefresher } from '../../services/sync/linkRefresher';
import type { SharedContent, ShareLink } from '../../shared/api/shares';
import { lineName } from '../../shared/bar/ingredients';
import { planImport } from '../../shared/links/importShare';
import { draftList } from '../../shared/records/drafts';
import { add, change } from '../../shared/records/edits';
import { recordsIn } from '../../shared/records/library';
import type { BarRecord } from '../../shared/records/types';
import { line, prep, product, recipe } from './barRecords';
import { syncPhone } from './syncPhone';
import type { TestServer } from './testServer';

type Account = Awaited<ReturnType<TestServer['register']>>;

/** A phone whose helpers address records by name. */
function createPhone(server: TestServer, { token, profile }: Account) {
  const phone = syncPhone(server.url, token);
  const listRecords = () => recordsIn(phone.state().library);

  function getRecord(name: string) {
    const record = listRecords().find(candidate => candidate.name === name);
    if (!record) {
      throw new Error(`The phone has no record named "${name}"`);
    }
    return record;
  }

  return {
    ...phone,
    listRecords,
    getRecord,
    editRecord: (name: string, fields: Partial<BarRecord>) =>
      phone.commit(change(getRecord(name), fields)),
    describeLines(name: string) {
      const record = getRecord(name);
      return ('lines' in record ? record.lines : []).map(
        row => `${row.amount} ${lineName(row, phone.state().library)}`,
      );
    },
    async createLink(name: string) {
      const { entity: targetType, id: targetId } = getRecord(name);
      await phone.sync();
      return phone.api.post<ShareLink>(PATHS.shares, {
        body: { targetType, targetId },
      });
    },
    /** Matches the source's "Gin" to the phone's "House gin". */
    async importLink(link: ShareLink) {
      const content = await phone.api.get<SharedContent>(
        PATHS.share(link.token),
      );
      const match = { pantryItemId: getRecord('House gin').id };
      const matches = new Map(
        content.ingredients.map(({ id, name }) => [
          id,
          name === 'Gin' ? match : null,
        ]),
      );
      const { library, commit } = phone.state();
      return commit(
        planImport({
          content,
          matches,
          library,
          url: link.url,
          recipientId: profile.id,
          currency: 'GBP',
        }),
      );
    },
    async refreshLinks() {
      await phone.sync();
      const results = await createLinkRefresher(phone.store).refreshDueLinks(
        profile.id,
      );
      const failure = results.find(result => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
      await phone.sync();
    },
  };
}

/** The list "Classics", holding "Gimlet" (Gin, the prep Cordial, and Lime), imported by a user with two phones. */
export async function createFollowedLink(server: TestServer) {
  const source = createPhone(server, await server.register());
  const gin = product('Gin');
  const cordial = prep('Cordial', [line(500, 'Sugar', 'g')]);
  const gimlet = recipe([line(50, gin), line(20, cordial), line(5, 'Lime')], {
    name: 'Gimlet',
  });
  const list = draftList({
    name: 'Classics',
    currency: 'GBP',
    entries: [{ id: gimlet.id, order: 0 }],
  });
  source.commit(...[gin, cordial, gimlet, list].map(add));
  const link = await source.createLink('Classics');

  const recipient = await server.register();
  const phone = createPhone(server, recipient);
  const otherPhone = createPhone(server, recipient);
  phone.commit(add(product('House gin')), add(product('House lime')));
  await phone.importLink(link);
  await phone.sync();
  await otherPhone.sync();

  /** Edits the source, then refreshes and syncs `phone`. */
  async function updateSource(name: string, fields: Partial<BarRecord>) {
    source.editRecord(name, fields);
    await source.sync();
    await phone.refreshLinks();
  }

  return { source, link, phone, otherPhone, updateSource };
}
