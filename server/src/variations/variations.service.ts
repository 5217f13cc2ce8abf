import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import {
  type PublishedSpec,
  VARIATION_LIMITS,
} from '../../../shared/api/variations';
import {
  describeRecipe,
  type RecipeDescription,
} from '../../../shared/ingredients/describeRecipe';
import { LibraryLoader } from '../sync/library.loader';
import { SpacesService } from '../sync/spaces.service';
import { toPublishedSpec } from './catalogEntry';
import { rankVariations } from './ranking/rankVariations';
import { searchSpecs } from './ranking/searchSpecs';
import type { IndexedSpec } from './ranking/specIndex';
import { SpecCatalogService } from './spec-catalog.service';

const selectTopSpecs = (
  results: IndexedSpec[],
  limit: number = VARIATION_LIMITS.defaultResultCount,
): PublishedSpec[] =>
  results.slice(0, limit).map(({ entry }) => toPublishedSpec(entry));

@Injectable()
export class VariationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly catalog: SpecCatalogService,
    private readonly spaces: SpacesService,
    private readonly libraryLoader: LibraryLoader,
  ) {}

  /** Throws the same 404 for a missing, deleted or unreadable recipe. */
  async findForRecipe(userId: string, recipeId: string, limit?: number) {
    const db = this.dataSource.manager;
    const { spaces } = await this.spaces.getReach(db, userId);
    const { library } = await this.libraryLoader.loadWithDependencies(
      db,
      spaces,
      [recipeId],
    );
    const recipe = library.recipe.get(recipeId);
    if (!recipe || recipe.deleted) {
      throw new NotFoundException('This recipe was not found.');
    }
    return this.findForDescription(describeRecipe(recipe, library), limit);
  }

  async findForDescription(description: RecipeDescription, limit?: number) {
    return selectTopSpecs(
      rankVariations(await this.catalog.getIndex(), description),
      limit,
    );
  }

  async searchSpecs(query: string, limit?: number) {
    return selectTopSpecs(
      searchSpecs(await this.catalog.getIndex(), query),
      limit,
    );
  }
}
