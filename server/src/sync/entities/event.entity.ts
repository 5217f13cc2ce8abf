import { Check, Column, Entity } from 'typeorm';
import { DecimalColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('events')
@Check('guests > 0 AND drinks_per_guest > 0')
@Check('spare_pct BETWEEN 0 AND 100')
export class EventEntity extends RecordEntity {
  @Column('date')
  date!: string;

  @Column('text')
  currency!: string;

  @Column('integer')
  guests!: number;

  @DecimalColumn('drinks_per_guest')
  drinksPerGuest!: string;

  @DecimalColumn('spare_pct')
  sparePct!: string;

  @Column('boolean', { name: 'expenses_include_ingredients' })
  expensesIncludeIngredients!: boolean;

  @Column('json')
  mix!: object;

  @Column('json')
  expenses!: object;

  @Column('json')
  stock!: object;

  @Column('json', { nullable: true })
  removed!: object | null;
}
