import { Entity, PrimaryColumn } from 'typeorm';

/** One row. Changing it after a restore makes every phone send its library again. */
@Entity('sync_epoch')
export class Epoch {
  @PrimaryColumn('uuid')
  value!: string;
}
