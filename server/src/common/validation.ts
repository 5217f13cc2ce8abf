import {
  applyDecorators,
  type ArgumentMetadata,
  BadRequestException,
  ValidationPipe,
} from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ValidateBy, type ValidationError } from 'class-validator';
import { z } from 'zod';
import { FieldsException } from './fields.exception';

const fieldProblem = ({ property, constraints = {} }: ValidationError) => [
  property,
  Object.values(constraints)[0] ?? `Check ${property}`,
];

const MAX_BODY_DEPTH = 16;

const exceedsDepth = (value: unknown, maxDepth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1)));

/** class-transformer recurses without a limit, so deep input would overflow the stack. */
class DepthLimitedValidationPipe extends ValidationPipe {
  async transform(value: unknown, metadata: ArgumentMetadata) {
    if (metadata.type === 'body' && exceedsDepth(value, MAX_BODY_DEPTH)) {
      throw new BadRequestException(
        `The request body is nested more than ${MAX_BODY_DEPTH} levels deep.`,
      );
    }
    return super.transform(value, metadata);
  }
}

export const validationPipe = new DepthLimitedValidationPipe({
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
