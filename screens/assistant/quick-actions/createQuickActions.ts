import { z } from 'zod';
import type { Format } from '../../../shared/bar/format';
import { type FormFields, optional } from '../../../shared/parsing/formFields';

export type RecordKind = 'recipe' | 'menu';

interface QuickActionField {
  label: string;
  /** Parses the typed text into the words for the message. Gives null for a blank optional field. */
  schema: z.ZodType<string | null, string>;
  /** The value is the name of a record picked from the library. */
  recordKind?: RecordKind;
  initialValue?: string;
  placeholder?: string;
  unit?: string;
  inputMode?: 'numeric' | 'decimal';
}

export interface QuickAction {
  label: string;
  title: string;
  fields: Record<string, QuickActionField>;
  /** `values` has the keys of `fields`. */
  buildMessage(values: Record<string, string | null>): string;
}

export function createQuickActions(
  schemas: FormFields,
  format: Format,
): QuickAction[] {
  const createCountSchema = (noun: string) =>
    schemas.count.transform(count => format.count(count, noun));

  return [
    {
      label: 'Menu',
      title: 'Create a menu',
      fields: {
        idea: {
          label: 'Idea or ingredient (optional)',
          placeholder: 'Summer terrace, or gin',
          schema: optional(schemas.name),
        },
        recipeName: {
          label: 'Start from a recipe (optional)',
          recordKind: 'recipe',
          schema: optional(schemas.name),
        },
      },
      buildMessage: ({ idea, recipeName }) =>
        [
          'Create a menu with an alcohol-free option',
          idea && `around ${idea}`,
          recipeName && `from my ${recipeName}`,
        ]
          .filter(Boolean)
          .join(', '),
    },
    {
      label: 'Batch',
      title: 'Batch a recipe',
      fields: {
        recipeName: {
          label: 'Recipe',
          recordKind: 'recipe',
          schema: z.string().min(1, 'Choose a recipe'),
        },
        serves: {
          label: 'Serves',
          initialValue: '20',
          inputMode: 'numeric',
          schema: createCountSchema('serve'),
        },
      },
      buildMessage: ({ recipeName, serves }) =>
        `Batch ${recipeName} for ${serves}`,
    },
    {
      label: 'Price',
      title: 'Price a menu',
      fields: {
        menuName: {
          label: 'Menu',
          recordKind: 'menu',
          schema: z.string().min(1, 'Choose a menu'),
        },
        target: {
          label: 'Target pour cost (optional)',
          placeholder: 'The menu’s own target',
          unit: '%',
          inputMode: 'decimal',
          schema: optional(schemas.targetPourCost.transform(format.percent)),
        },
      },
      buildMessage: ({ menuName, target }) =>
        `Suggest menu prices for ${menuName} at ${target ? `a pour cost of ${target}` : 'its target pour cost'}`,
    },
    {
      label: 'Prep',
      title: 'Create a house prep',
      fields: {
        prepName: {
          label: 'Prep',
          placeholder: 'Ginger syrup',
          schema: schemas.name,
        },
        volume: {
          label: 'Yield (optional)',
          unit: format.unit,
          inputMode: 'decimal',
          schema: optional(
            schemas.volume(format.unit).transform(ml => format.volume(ml)),
          ),
        },
      },
      buildMessage: ({ prepName, volume }) =>
        `Create a house prep: ${prepName}${volume ? `, about ${volume}` : ''}`,
    },
    {
      label: 'Event',
      title: 'Plan an event',
      fields: {
        guests: {
          label: 'Guests',
          initialValue: '100',
          inputMode: 'numeric',
          schema: createCountSchema('guest'),
        },
        menuName: {
          label: 'Menu (optional)',
          recordKind: 'menu',
          schema: optional(schemas.name),
        },
      },
      buildMessage: ({ guests, menuName }) =>
        `Plan an event for ${guests}${menuName ? ` with ${menuName}` : ''}`,
    },
  ];
}
