import { describeError } from '../common/describeError';
import { runGrantCommand } from './grantCommand';

runGrantCommand(process.argv.slice(2), process.env).then(console.log, error => {
  console.error(`No credits were granted.\n${describeError(error)}`);
  process.exitCode = 1;
});
