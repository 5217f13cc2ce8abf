import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { PublishedSpecRow } from './entities/published-spec.entity';
import { SpecCollection } from './entities/spec-collection.entity';
import { saveCollection } from './loading/saveCollection';
import { readShippedSpecs, SHIPPED_COLLECTION } from './loading/shippedSpecs';
import { buildSpecIndex, type IndexedSpec } from './ranking/specIndex';

/** Caches the published specs in memory, and reloads them when a collection's checksum changes. */
@Injectable()
export class SpecCatalogService implements OnModuleInit {
  private cache?: { key: string; index: Promise<IndexedSpec[]> };

  constructor(private readonly dataSource: DataSource) {}

  async onModuleInit() {
    await saveCollection(
      this.dataSource,
      SHIPPED_COLLECTION,
      readShippedSpecs(),
    );
  }

  async getIndex(): Promise<IndexedSpec[]> {
    const collections = await this.dataSource.manager.find(SpecCollection, {
      order: { name: 'ASC' },
    });
    const key = JSON.stringify(collections);
    if (this.cache?.key !== key) {
      this.cache = { key, index: this.loadIndex() };
    }
    try {
      return await this.cache.index;
    } catch (error) {
      this.cache = undefined;
      throw error;
    }
  }

  /** An operator's spec overrides a shipped one with the same id. */
  private async loadIndex(): Promise<IndexedSpec[]> {
    const rows = await this.dataSource.manager.find(PublishedSpecRow, {
      order: { collectionName: 'ASC' },
    });
    const rowsById = new Map<string, PublishedSpecRow>();
    for (const row of rows) {
      if (row.collectionName !== SHIPPED_COLLECTION || !rowsById.has(row.id)) {
        rowsById.set(row.id, row);
      }
    }
    return buildSpecIndex([...rowsById.values()]);
  }
}
