import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import type {
  Family,
  PublishedLine,
  Technique,
} from '../../../../shared/api/variations';
import type { CatalogEntry } from '../catalogEntry';
import { SpecCollection } from './spec-collection.entity';

@Entity('published_specs')
export class PublishedSpecRow implements CatalogEntry {
  @PrimaryColumn('text', {
    name: 'collection_name',
    primaryKeyConstraintName: 'published_specs_pk',
  })
  @ForeignKey(() => SpecCollection, {
    name: 'published_specs_collection_fk',
    onDelete: 'CASCADE',
  })
  collectionName!: string;

  @PrimaryColumn('text', { primaryKeyConstraintName: 'published_specs_pk' })
  id!: string;

  @Column('text')
  title!: string;

  @Column('text', { name: 'source_title' })
  sourceTitle!: string;

  @Column('text', { name: 'source_url' })
  sourceUrl!: string;

  @Column('text', { nullable: true })
  family!: Family | null;

  @Column('text', { name: 'based_on', nullable: true })
  basedOn!: string | null;

  @Column('boolean', { name: 'is_classic' })
  isClassic!: boolean;

  @Column('text')
  glass!: string;

  @Column('text', { nullable: true })
  technique!: Technique | null;

  @Column('smallint', { name: 'dilution_pct' })
  dilutionPct!: number;

  @Column('json')
  lines!: PublishedLine[];
}
