import { largeLibrary } from '../../../dev/samples/largeLibrary';
import { withOwnIds } from '../../../dev/samples/ownIds';
import { startAiTestServer } from '../../../test/support/aiTestServer';
import {
  LARGE_LIBRARY_MESSAGES,
  sendChatMessage,
  syncWithFullMenu,
} from '../../../test/support/chatRequests';

let server;
let smallLibraryUser;
let largeLibraryUser;

async function createUser(recipeCount) {
  const user = await server.createUser(100);
  await syncWithFullMenu(
    user,
    withOwnIds(
      largeLibrary({
        recipes: recipeCount,
        products: Math.min(recipeCount, 500),
      }),
    ),
  );
  return user;
}

beforeAll(async () => {
  server = await startAiTestServer();
  smallLibraryUser = await createUser(50);
  largeLibraryUser = await createUser(5_000);
}, 120_000);
afterAll(() => server.close());

/** The last request of a message is its largest, since it repeats every earlier round. */
async function measureLastRequest(user, message) {
  await sendChatMessage(user, message);
  const body = JSON.stringify(server.model.requests.at(-1));
  expect(body).toContain('tool_result');
  expect(body).not.toContain('is_error');
  return Buffer.byteLength(body);
}

test.each(Object.entries(LARGE_LIBRARY_MESSAGES))(
  'a %s request at 5,000 recipes is at most twice the size of one at 50',
  async (_name, message) => {
    const smallSize = await measureLastRequest(smallLibraryUser, message);
    const largeSize = await measureLastRequest(largeLibraryUser, message);

    expect(largeSize).toBeLessThanOrEqual(2 * smallSize);
  },
);
