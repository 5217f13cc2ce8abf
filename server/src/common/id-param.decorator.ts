import { Param, type PipeTransform } from '@nestjs/common';
import * as field from '../../../shared/records/fields';

const idPipe: PipeTransform<string, string> = {
  transform: value => field.id.safeParse(value).data ?? '',
};

/** An id or token in the path. A malformed one becomes "", so it is handled like any unknown id. */
export const IdParam = (name: string) => Param(name, idPipe);
