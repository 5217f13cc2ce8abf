import { Check, Column, Entity } from 'typeorm';
import { CATEGORIES } from '../../../../shared/records/enums';
import type { Product } from '../../../../shared/records/types';
import { DecimalColumn, oneOf } from './columns';
import { RecordEntity } from './record.entity';

@Entity('products')
@Check(oneOf('category', CATEGORIES))
@Check('abv BETWEEN 0 AND 100')
@Check('size > 0 AND pack_count > 0 AND price >= 0')
export class ProductEntity extends RecordEntity {
  @Column('text')
  category!: string;

  @DecimalColumn('abv', { nullable: true })
  abv!: string | null;

  @DecimalColumn('size', { nullable: true })
  size!: string | null;

  @Column('text', { name: 'size_unit' })
  sizeUnit!: string;

  @Column('integer', { name: 'pack_count' })
  packCount!: number;

  @DecimalColumn('price', { nullable: true })
  price!: string | null;

  @Column('text')
  currency!: string;

  @Column('boolean', { name: 'price_is_estimate' })
  priceIsEstimate!: boolean;

  @Column('date', { name: 'price_set_on', nullable: true })
  priceSetOn!: string | null;

  @Column('json', { name: 'previous_price', nullable: true })
  previousPrice!: NonNullable<Product['previousPrice']> | null;

  @Column('text', { nullable: true })
  barcode!: string | null;

  @Column('text', { name: 'supplier_name', nullable: true })
  supplierName!: string | null;

  @Column('text', { array: true })
  sources!: string[];

  @Column('text', { array: true })
  allergens!: string[];

  @Column('text', { name: 'merged_into', nullable: true })
  mergedInto!: string | null;

  @Column('text', { name: 'distinct_from', array: true, nullable: true })
  distinctFrom!: string[] | null;
}
