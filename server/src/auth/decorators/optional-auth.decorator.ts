import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const IS_AUTH_OPTIONAL = Symbol('OptionalAuth');

/** Allows a request with no token, for which `@Caller()` is undefined. A token that is sent must be valid. */
export const OptionalAuth = () =>
  applyDecorators(
    SetMetadata(IS_AUTH_OPTIONAL, true),
    ApiSecurity('bearer'),
    ApiSecurity({}),
  );
