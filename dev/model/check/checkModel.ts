import { describeError } from '../../../server/src/common/describeError';
import { createModelClient } from '../../../server/src/model/createModelClient';
import { ModelException } from '../../../server/src/model/model.exception';
import { runToolLoop } from '../../../server/src/model/runToolLoop';
import { readSettings } from '../../../server/src/settings';
import { CHECK_CASES } from './cases';

/** Runs each case against the model in the server's settings. `failure` is null for a pass. */
export async function* checkModel(env: Record<string, string | undefined>) {
  const settings = readSettings(env);
  const client = createModelClient(settings);
  if (!client) {
    throw new Error('MODEL_URL, MODEL_KEY and MODEL_NAME are not set.');
  }
  for (const [name, runCase] of Object.entries(CHECK_CASES)) {
    const signal = AbortSignal.timeout(settings.modelTimeoutSeconds * 1_000);
    const failure = await runCase(task =>
      runToolLoop(client, task, signal),
    ).then(
      () => null,
      error =>
        error instanceof ModelException ? error.detail : describeError(error),
    );
    yield { name, failure };
  }
}
