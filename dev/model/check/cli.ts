import { describeError } from '../../../server/src/common/describeError';
import { checkModel } from './checkModel';

async function printResults() {
  for await (const { name, failure } of checkModel(process.env)) {
    console.log(failure ? `FAIL  ${name}\n${failure}\n` : `PASS  ${name}`);
    process.exitCode ||= failure ? 1 : 0;
  }
}

printResults().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
