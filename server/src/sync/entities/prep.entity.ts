import { Check, Column, Entity } from 'typeorm';
import { PREP_TYPES } from '../../../../shared/records/enums';
import { DecimalColumn, oneOf } from './columns';
import { RecordEntity } from './record.entity';

@Entity('preps')
@Check(oneOf('type', PREP_TYPES))
@Check('abv BETWEEN 0 AND 100')
@Check('yield_ml > 0 AND container_ml > 0 AND shelf_life_days > 0')
export class PrepEntity extends RecordEntity {
  @Column('text')
  type!: string;

  @Column('text')
  method!: string;

  @DecimalColumn('yield_ml')
  yieldMl!: string;

  @DecimalColumn('container_ml')
  containerMl!: string;

  @Column('integer', { name: 'shelf_life_days', nullable: true })
  shelfLifeDays!: number | null;

  @DecimalColumn('abv', { nullable: true })
  abv!: string | null;

  @Column('json')
  lines!: object;

  @Column('json', { nullable: true })
  removed!: object | null;

  @Column('json', { name: 'source_link', nullable: true })
  sourceLink!: object | null;
}
