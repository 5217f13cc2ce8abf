import { applyDecorators, ValidationPipe } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ValidateBy, type ValidationError } from 'class-validator';
import { z } from 'zod';
import { FieldsException } from './fields.exception';

const fieldProblem = ({ property, constraints = {} }: ValidationError) => [
  property,
  Object.values(constraints)[0] ?? `Check ${property}`,
];

export const validationPipe = new ValidationPipe({
  whitelist: true,
  transform: true,
  exceptionFactory: errors =>
    new FieldsException(Object.fromEntries(errors.map(fieldProblem))),
});

/** Tidies, checks and documents a DTO's field by the same rule that the app's form uses. */
export const Follows = (rule: z.ZodType) =>
  applyDecorators(
    Transform(({ value }) => rule.safeParse(value).data ?? value),
    ValidateBy({
      name: 'follows',
      validator: {
        validate: value => rule.safeParse(value).success,
        defaultMessage: field =>
          rule.safeParse(field?.value).error?.issues[0]?.message ?? '',
      },
    }),
    ApiProperty({
      ...z.toJSONSchema(rule, { target: 'openapi-3.0' }),
      required: !rule.safeParse(undefined).success,
    } as ApiPropertyOptions),
  );
