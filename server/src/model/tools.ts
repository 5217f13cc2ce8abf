import type {
  Tool,
  ToolResultBlockParam,
} from '@anthropic-ai/sdk/resources/messages';
import { z } from 'zod';
import type { ToolCall } from './modelReply';

export interface ToolDefinition<Input = unknown> {
  name: string;
  description: string;
  inputSchema: z.ZodType<Input>;
}

export interface BoundTool {
  declaration: Tool;
  execute(input: unknown): Promise<unknown>;
}

/** Thrown by a handler. The model receives the message and may correct its call. */
export class ToolInputError extends Error {}

/** `handleCall` receives validated input, and its result goes to the model as JSON. */
export function bindTool<Input>(
  { name, description, inputSchema }: ToolDefinition<Input>,
  handleCall: (input: Input) => unknown,
): BoundTool {
  return {
    declaration: {
      name,
      description,
      input_schema: {
        ...z.toJSONSchema(inputSchema, { io: 'input' }),
        type: 'object',
      },
    },
    async execute(input) {
      const parsed = inputSchema.safeParse(input);
      if (!parsed.success) {
        throw new ToolInputError(z.prettifyError(parsed.error));
      }
      return handleCall(parsed.data);
    },
  };
}

export async function executeToolCall(
  call: ToolCall,
  tools: BoundTool[],
): Promise<ToolResultBlockParam> {
  const block = { type: 'tool_result', tool_use_id: call.id } as const;
  const tool = tools.find(({ declaration }) => declaration.name === call.name);
  if (!tool) {
    return {
      ...block,
      is_error: true,
      content: `Unknown tool "${call.name}".`,
    };
  }
  try {
    return {
      ...block,
      content: JSON.stringify((await tool.execute(call.input)) ?? 'OK'),
    };
  } catch (error) {
    if (error instanceof ToolInputError) {
      return { ...block, is_error: true, content: error.message };
    }
    throw error;
  }
}
