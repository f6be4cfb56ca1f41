import type { RecordByTable, TableName } from '../../src/schemas/tables';
import FORMAT_1_VALUES from '../fixtures/storageFormat1.json';

export function listFormat1Records<T extends TableName>(table: T) {
  return Object.entries<unknown>(FORMAT_1_VALUES)
    .filter(([key]) => key.includes(`/records/${table}/`))
    .flatMap(([, records]) => records as RecordByTable[T][]);
}
