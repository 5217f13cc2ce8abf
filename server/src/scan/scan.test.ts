import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  createTranscriptionReply,
  SAMPLE_RECIPE,
} from '../../../dev/model/scanResponder';
import { PATHS } from '../../../services/routes';
import {
  IMAGE_TOO_LARGE_MESSAGE,
  IMAGE_UNREADABLE_MESSAGE,
  NO_RECIPE_MESSAGE,
  SCAN_LIMITS,
} from '../../../shared/api/scan';
import {
  getBalance,
  startAiTestServer,
} from '../../../test/support/aiTestServer';

const INITIAL_BALANCE = 10;

let server;
let user;

beforeAll(async () => {
  server = await startAiTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.createUser(INITIAL_BALANCE);
  server.model.requests.length = 0;
});

const createImage = (width = 400, height = 200) =>
  sharp({ create: { width, height, channels: 3, background: 'ivory' } });

const postImage = (image, requestId = randomUUID()) =>
  user.phone.api.post(PATHS.scan, {
    body: { requestId, image: image.toString('base64') },
  });

const postPhoto = async (requestId?) =>
  postImage(await createImage().jpeg().toBuffer(), requestId);

function getForwardedMetadata() {
  const { data } = server.model.requests[0].messages[0].content[0].source;
  return sharp(Buffer.from(data, 'base64')).metadata();
}

test('a scan returns a draft with converted amounts', async () => {
  const { draft } = await postPhoto();
  expect(draft.lines).toMatchObject([
    { name: 'Gin', amount: '1.5', unit: 'oz' },
    { name: 'Camapri', amount: '15', unit: 'ml' },
    { name: 'Lemon juice', amount: '0.75', unit: 'oz' },
    { name: 'Rhubarb syrup', amount: '10', unit: 'ml' },
    { name: 'Soda water', amount: null, unit: 'ml', amountText: 'top' },
  ]);
});

test.each(['jpeg', 'png', 'webp', 'gif'])(
  'a %s scan costs 2 credits',
  async format => {
    const image = await createImage().toFormat(format).toBuffer();
    expect((await postImage(image)).balance).toBe(INITIAL_BALANCE - 2);
  },
);

test('a retry after the last credits were spent returns the same draft', async () => {
  await server.setBalance(user, 2);
  const firstReply = await postPhoto('retried');
  expect(await postPhoto('retried')).toEqual(firstReply);
  expect(server.model.requests).toHaveLength(1);
});

test('the reply counts the recipes in the image', async () => {
  server.model.queuedReplies.push(
    createTranscriptionReply({ recipeCount: 3, recipe: SAMPLE_RECIPE }),
  );
  expect((await postPhoto()).recipeCount).toBe(3);
});

test('the model receives a reduced, upright image', async () => {
  const image = createImage(3136, 1000).withMetadata({ orientation: 6 });
  await postImage(await image.jpeg().toBuffer());
  expect(await getForwardedMetadata()).toMatchObject({
    width: 500,
    height: SCAN_LIMITS.reducedSide,
  });
});

test('the model receives no EXIF data', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });
  await postImage(await image.jpeg().toBuffer());
  expect((await getForwardedMetadata()).exif).toBeUndefined();
});

test('the stored result holds no image', async () => {
  const { draft, recipeCount } = await postPhoto();
  expect(
    await server.dataSource.query(
      'SELECT result FROM ai_requests WHERE user_id = $1',
      [user.profile.id],
    ),
  ).toEqual([{ result: { draft, recipeCount } }]);
});

test.each([
  { recipeCount: 0, recipe: null },
  { recipeCount: 1, recipe: { name: 'Negroni', lines: [] } },
])('the transcription %j is refused without a charge', async transcription => {
  server.model.queuedReplies.push(createTranscriptionReply(transcription));
  await expect(postPhoto()).rejects.toMatchObject({
    status: 422,
    message: NO_RECIPE_MESSAGE,
  });
  expect(await getBalance(user)).toBe(INITIAL_BALANCE);
});

const UNREADABLE = { status: 415, message: IMAGE_UNREADABLE_MESSAGE };
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

test.each([
  ['an empty file', () => Buffer.alloc(0), UNREADABLE],
  ['a PDF', () => Buffer.from('%PDF-1.7'), UNREADABLE],
  ['an SVG', () => Buffer.from(SVG), UNREADABLE],
  ['a HEIF image', () => createImage(16, 16).avif().toBuffer(), UNREADABLE],
  [
    'a truncated PNG',
    async () => (await createImage().png().toBuffer()).subarray(0, 200),
    UNREADABLE,
  ],
  [
    'an image over the dimension limit',
    () =>
      createImage(SCAN_LIMITS.imageSide + 1, 1)
        .png()
        .toBuffer(),
    { status: 413, message: IMAGE_TOO_LARGE_MESSAGE },
  ],
  [
    'a file over the size limit',
    () => Buffer.alloc(SCAN_LIMITS.imageLength),
    { status: 413, message: expect.stringContaining('over the limit') },
  ],
])(
  '%s is refused without a model call or a charge',
  async (_name, createFile, expected) => {
    await expect(postImage(await createFile())).rejects.toMatchObject(expected);
    expect(server.model.requests).toEqual([]);
    expect(await getBalance(user)).toBe(INITIAL_BALANCE);
  },
);
