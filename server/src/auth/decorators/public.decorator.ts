import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const OPEN_TO_ALL = Symbol('Public');

/** Lets a route be called without a token. Every other route needs one. */
export const Public = () =>
  applyDecorators(SetMetadata(OPEN_TO_ALL, true), ApiSecurity({}));
