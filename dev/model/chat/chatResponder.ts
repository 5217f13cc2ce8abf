import type { ContentBlockParam } from '@anthropic-ai/sdk/resources/messages';
import { READ_TOOLS } from '../../../server/src/assistant/tools/definitions';
import type { ModelRequest } from '../../../server/src/model/modelClient';
import {
  createReply,
  createTextReply,
  createToolUseBlock,
  type Responder,
} from '../replies';
import { INTENTS } from './intents';
import type { Prompt, Script } from './script';
import { EarlyReply, formatBullets } from './text';

const FALLBACK_TEXT = `I’m a stand-in for the real model, so I only understand requests like these:\n${formatBullets(INTENTS.map(intent => intent.example).reverse())}`;

function parsePrompt(
  { system }: ModelRequest,
  blocks: ContentBlockParam[],
): Prompt {
  const [, today = '', localeTag] =
    /Today is (\S+)\. .* locale is (\S+)\./.exec(String(system)) ?? [];
  const message =
    blocks.filter(block => block.type === 'text').at(-1)?.text ?? '';
  return {
    message: message.replace(
      /^(?:(?:please|can you|could you),? )+|[.?!]+$/gi,
      '',
    ),
    today,
    decimalSeparator: (0.5).toLocaleString(localeTag).charAt(1),
  };
}

/** The protocol is stateless, so each request replays `script` with the results so far. */
function replayScript(script: Script, userTurns: ContentBlockParam[][]) {
  const rounds = userTurns
    .map(blocks => blocks.filter(block => block.type === 'tool_result'))
    .filter(results => results.length > 0);
  let step = script.next();
  for (const results of rounds) {
    const failure = results.find(result => result.is_error);
    if (failure) {
      throw new EarlyReply(`I couldn’t do that. ${failure.content}`);
    }
    step = script.next(
      results.map(result => JSON.parse(String(result.content))),
    );
  }
  return step.done
    ? createTextReply(step.value)
    : createReply(
        step.value.map(call => createToolUseBlock(call.name, call.input)),
        'tool_use',
      );
}

export const respondToChat: Responder = request => {
  if (
    !request.tools?.some(
      tool => 'name' in tool && tool.name === READ_TOOLS.searchLibrary.name,
    )
  ) {
    return undefined;
  }
  const userTurns = request.messages.flatMap(({ role, content }) =>
    role === 'user' && Array.isArray(content) ? [content] : [],
  );
  const prompt = parsePrompt(request, userTurns.flat());
  const intent = INTENTS.find(({ pattern }) => pattern.test(prompt.message));
  if (!intent) {
    return createTextReply(FALLBACK_TEXT);
  }
  const [, ...groups] = intent.pattern.exec(prompt.message) ?? [];
  try {
    return replayScript(intent.script(prompt, ...groups), userTurns);
  } catch (error) {
    if (error instanceof EarlyReply) {
      return createTextReply(error.message);
    }
    throw error;
  }
};
