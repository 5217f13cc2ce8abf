import { Check, Column, Entity } from 'typeorm';
import { LIST_KINDS } from '../../../../shared/records/enums';
import { DecimalColumn, oneOf } from './columns';
import { RecordEntity } from './record.entity';

@Entity('lists')
@Check(oneOf('kind', LIST_KINDS))
@Check('target_pour_cost_pct > 0 AND target_pour_cost_pct <= 100')
export class ListEntity extends RecordEntity {
  @Column('text')
  kind!: string;

  @Column('text')
  currency!: string;

  @DecimalColumn('target_pour_cost_pct', { nullable: true })
  targetPourCostPct!: string | null;

  @Column('json')
  entries!: object;

  @Column('json', { nullable: true })
  removed!: object | null;

  @Column('json', { name: 'source_link', nullable: true })
  sourceLink!: object | null;
}
