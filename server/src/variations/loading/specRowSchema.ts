import { z } from 'zod';
import {
  FAMILIES,
  TECHNIQUES,
  VARIATION_LIMITS,
} from '../../../../shared/api/variations';
import * as field from '../../../../shared/records/fields';
import { LIMITS } from '../../../../shared/records/limits';
import { fold } from '../../../../shared/records/names';
import { digest } from '../../common/digest';
import type { CatalogEntry } from '../catalogEntry';
import { estimateDilution } from '../../../../shared/review/estimateDilution';
import { parseSpecLine } from './parseSpecLine';

const ID_LENGTH = 16;

/** Matches `options` in any case. */
const createChoiceSchema = <Option extends string>(
  options: readonly Option[],
) =>
  z.preprocess(
    cell => options.find(option => fold(option) === fold(String(cell))),
    z.enum(options, `Use one of: ${options.join(', ')}`),
  );

const requiredCell = z.string('A value is required');

const lineSchema = field.name.transform((text, context) => {
  const line = parseSpecLine(text);
  if (!line.ok) {
    context.addIssue(`"${text}": ${line.message}`);
    return z.NEVER;
  }
  return line.value;
});

const linesSchema = requiredCell
  .transform(cell =>
    cell
      .split(/[;\n]/)
      .map(text => text.trim())
      .filter(Boolean),
  )
  .pipe(z.array(lineSchema).min(1).max(VARIATION_LIMITS.ingredientCount));

const dilutionError = `Use a whole number from 0 to ${LIMITS.dilutionPct}`;

/** One CSV row by column name, without its blank cells. */
const cellsSchema = z.object({
  title: requiredCell.pipe(field.name),
  ingredients: linesSchema,
  source_url: requiredCell.pipe(field.webAddress).pipe(z.url()),
  source_title: field.name.optional(),
  family: createChoiceSchema(FAMILIES).optional(),
  based_on: field.name.optional(),
  classic: z.stringbool('Use yes or no').optional(),
  technique: createChoiceSchema(TECHNIQUES).optional(),
  dilution_pct: z
    .string()
    .regex(/^\d+ ?%?$/, dilutionError)
    .transform(cell => parseInt(cell, 10))
    .pipe(z.number().max(LIMITS.dilutionPct, dilutionError))
    .optional(),
  glass: field.name.optional(),
});

export const SPEC_COLUMNS = Object.keys(cellsSchema.shape);

export const specRowSchema = cellsSchema.transform((cells): CatalogEntry => {
  const technique = cells.technique ?? null;
  return {
    id: digest(`${fold(cells.title)} ${cells.source_url}`).slice(0, ID_LENGTH),
    title: cells.title,
    sourceTitle: cells.source_title ?? new URL(cells.source_url).hostname,
    sourceUrl: cells.source_url,
    family: cells.family ?? null,
    basedOn: cells.based_on ?? null,
    isClassic: cells.classic ?? false,
    glass: cells.glass ?? '',
    technique,
    dilutionPct:
      cells.dilution_pct ?? estimateDilution(cells.ingredients, technique),
    lines: cells.ingredients,
  };
});
