import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import { validationPipe } from '../../common/validation';
import { PushDto } from './push.dto';

/** A push with its envelope checked. The pipe is kept from walking the records, which are each checked alone. */
export const PushBody = createParamDecorator(
  async (_: unknown, context: ExecutionContext): Promise<PushDto> => {
    const { changes, ...envelope } = context
      .switchToHttp()
      .getRequest<Request>().body;
    const places = Array.isArray(changes) ? changes.map(() => null) : null;
    const checked = await validationPipe.transform(
      { ...envelope, changes: places },
      { type: 'body', metatype: PushDto },
    );
    return { ...checked, changes };
  },
);
