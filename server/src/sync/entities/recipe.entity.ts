import { Check, Column, Entity } from 'typeorm';
import { ORIGINS } from '../../../../shared/records/enums';
import { DecimalColumn, oneOf } from './columns';
import { RecordEntity } from './record.entity';

@Entity('recipes')
@Check(oneOf('origin', ORIGINS))
@Check('dilution_pct BETWEEN 0 AND 60')
@Check('serves > 0')
export class RecipeEntity extends RecordEntity {
  @Column('text')
  method!: string;

  @Column('text')
  glass!: string;

  @Column('text')
  garnish!: string;

  @DecimalColumn('dilution_pct')
  dilutionPct!: string;

  @Column('integer')
  serves!: number;

  @Column('text', { array: true })
  tags!: string[];

  @Column('text')
  origin!: string;

  @Column('text', { name: 'source_url', nullable: true })
  sourceUrl!: string | null;

  @Column('text', { name: 'parent_id', nullable: true })
  parentId!: string | null;

  @Column('json')
  lines!: object;

  @Column('json', { nullable: true })
  removed!: object | null;

  @Column('json', { name: 'source_link', nullable: true })
  sourceLink!: object | null;
}
