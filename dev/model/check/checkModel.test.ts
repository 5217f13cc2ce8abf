import { startModelStandIn } from '../standIn';
import { checkModel } from './checkModel';

test('the check reports only the case that the stand-in gets wrong, since it can’t read images', async () => {
  const model = await startModelStandIn();
  const env = {
    DATABASE_URL: 'postgres://unused',
    SMTP_URL: 'smtp://unused',
    MAIL_FROM: 'a@example.com',
    ...model.env,
  };
  const failures = [];
  for await (const result of checkModel(env)) {
    if (result.failure) {
      failures.push(result);
    }
  }
  await model.close();
  expect(failures).toMatchObject([
    { name: 'Scan finds no recipe in a notice' },
  ]);
});
