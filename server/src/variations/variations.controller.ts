import { BadRequestException, Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { OptionalAuth } from '../auth/decorators/optional-auth.decorator';
import { SignedOutException } from '../auth/signed-out.exception';
import type { User } from '../users/entities/user.entity';
import { PublishedSpecDto } from './dto/published-spec.dto';
import { VariationsQueryDto } from './dto/variations-query.dto';
import { VariationsService } from './variations.service';

@Controller('variations')
export class VariationsController {
  constructor(private readonly variations: VariationsService) {}

  @Get()
  @OptionalAuth()
  @ApiOkResponse({
    type: [PublishedSpecDto],
    description: 'Published specs, best match first.',
  })
  listVariations(
    @Query() query: VariationsQueryDto,
    @Caller() user: User | undefined,
  ) {
    const { recipeId, name = '', ingredients = [], search = '', limit } = query;
    const hasDescription = name !== '' || ingredients.length > 0;
    if ([recipeId, hasDescription, search].filter(Boolean).length > 1) {
      throw new BadRequestException(
        'Pass only one of recipeId, search, or name with ingredients.',
      );
    }
    if (recipeId) {
      if (!user) {
        throw new SignedOutException();
      }
      return this.variations.findForRecipe(user.id, recipeId, limit);
    }
    return hasDescription
      ? this.variations.findForDescription({ name, ingredients }, limit)
      : this.variations.searchSpecs(search, limit);
  }
}
