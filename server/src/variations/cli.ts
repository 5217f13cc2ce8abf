import { describeError } from '../common/describeError';
import { runSpecsCommand } from './loading/specsCommand';

runSpecsCommand(process.argv.slice(2), process.env).then(console.log, error => {
  console.error(`No specs were changed.\n${describeError(error)}`);
  process.exitCode = 1;
});
