import { z } from 'zod';
import {
  DISPLAY_UNITS,
  type DisplayUnit,
} from '../../../../shared/records/enums';
import * as field from '../../../../shared/records/fields';

/** The page has no scripts, so its state is in the query string. */
export interface PageQuery {
  /** The id of the recipe to show from a shared list. */
  recipe?: string;
  serves?: number;
  servesError?: string;
  unit: DisplayUnit;
}

const optionalText = z.string().optional().catch(undefined);

const querySchema = z.object({
  recipe: optionalText,
  serves: optionalText,
  unit: z.enum(DISPLAY_UNITS).default('ml').catch('ml'),
});

export function parsePageQuery(input: object): PageQuery {
  const { recipe, serves, unit } = querySchema.parse(input);
  const parsedServes = serves ? field.count.safeParse(Number(serves)) : null;
  return {
    recipe,
    unit,
    serves: parsedServes?.data,
    servesError: parsedServes?.error?.issues[0]?.message,
  };
}

export const buildHref = ({ recipe, serves, unit }: PageQuery) =>
  `?${new URLSearchParams({ ...(recipe && { recipe }), ...(serves && { serves: String(serves) }), unit })}`;
