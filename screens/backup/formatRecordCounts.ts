import type { Format } from '../../shared/bar/format';
import { ENTITIES } from '../../shared/records/enums';
import type { BarRecord } from '../../shared/records/types';

/** Such as "3 products, 1 recipe". */
export const formatRecordCounts = (records: BarRecord[], format: Format) =>
  ENTITIES.flatMap(entity => {
    const count = records.filter(record => record.entity === entity).length;
    return count > 0 ? format.count(count, entity) : [];
  }).join(', ');
