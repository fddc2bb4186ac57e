import type { GenericSchema } from 'valibot';

/** Describes one kind of record to RecordRepository. */
export interface RecordKind<Value> {
  /** The prefix of its keys, and the name of its directory. */
  name: string;
  schema: GenericSchema<unknown, Value>;
  /** The files that the record owns. Null entries are ignored. */
  getFilePaths(record: Value): (string | null)[];
}

/** The id of a kind's only record. */
export const SINGLETON_ID = 'current';
