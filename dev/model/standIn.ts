import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ModelRequest } from '../../server/src/model/modelClient';
import { listen, LOOPBACK } from '../server/listen';
import { createTextReply, type StandInReply } from './replies';
import { RESPONDERS } from './responders';

const FAULT_REPLIES = {
  refuse: createTextReply('', 'refusal'),
  stall: new Promise<StandInReply>(() => {}),
  nonsense: {
    body: '<html>Gateway</html>',
    headers: { 'Content-Type': 'text/html' },
  },
};

export type ModelFault = keyof typeof FAULT_REPLIES;
export const MODEL_FAULTS = Object.keys(FAULT_REPLIES) as ModelFault[];

/** A marker such as "#refuse" in the last message selects a fault for that request alone. */
const findMarkedFault = ({ messages }: ModelRequest) =>
  MODEL_FAULTS.find(fault =>
    JSON.stringify(messages.at(-1)).includes(`#${fault}`),
  );

function getScriptedReply(request: ModelRequest): StandInReply {
  for (const respond of RESPONDERS) {
    const reply = respond(request);
    if (reply) {
      return reply;
    }
  }
  throw new Error('No responder handles this request.');
}

/** The SDK reads these variables, and none of a developer's may reach the stand-in or override it. */
function clearSdkEnvironment() {
  Object.keys(process.env)
    .filter(name => name.startsWith('ANTHROPIC_'))
    .forEach(name => delete process.env[name]);
}

/** A loopback server that speaks the model's protocol. Start it before the API. */
export async function startModelStandIn() {
  clearSdkEnvironment();
  const state = {
    requests: [] as ModelRequest[],
    /** Used first, in order. A promise delays its reply. */
    queuedReplies: [] as (StandInReply | Promise<StandInReply>)[],
    fault: null as ModelFault | null,
  };

  function getReply(request: ModelRequest) {
    state.requests.push(request);
    const fault = state.fault ?? findMarkedFault(request);
    return (
      state.queuedReplies.shift() ??
      (fault ? FAULT_REPLIES[fault] : getScriptedReply(request))
    );
  }

  const server = createServer(async (request, response) => {
    const {
      body,
      status = 200,
      headers,
    }: StandInReply = await json(request)
      .then(parsed => getReply(parsed as ModelRequest))
      .catch(error => ({
        status: 500,
        body: { error: { message: String(error) } },
      }));
    response.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  return Object.assign(state, {
    /** Server settings that point at this stand-in. */
    env: {
      MODEL_URL: `http://${LOOPBACK}:${await listen(server)}`,
      MODEL_KEY: 'dummy-key',
      MODEL_NAME: 'stand-in',
    },
    close() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  });
}

export type ModelStandIn = Awaited<ReturnType<typeof startModelStandIn>>;
