import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Specs that are loaded and replaced together: the shipped ones, or one operator's file. */
@Entity('spec_collections')
export class SpecCollection {
  @PrimaryColumn('text', { primaryKeyConstraintName: 'spec_collections_pk' })
  name!: string;

  @Column('text')
  checksum!: string;
}
