// Converts between values and the versioned JSON text that is stored.
import * as v from 'valibot';
import { logEntrySchema, type LogEntry } from './logEntry';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() })
);

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is absent, corrupt or of an unknown version. */
export function decodeValue<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null
): v.InferOutput<Schema> | null {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    return null;
  }
  const result = v.safeParse(schema, envelope.output.data, {
    abortEarly: true,
  });
  return result.success ? result.output : null;
}

const INDEX_COLUMNS = Object.keys(logEntrySchema.entries) as (keyof LogEntry)[];

/** The index is a table, because field names would treble each row's size. */
const indexSchema = v.pipe(
  v.object({
    columns: v.array(v.string()),
    rows: v.array(v.array(v.unknown())),
  }),
  v.transform(({ columns, rows }): unknown =>
    rows.map(row =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]]))
    )
  ),
  v.array(logEntrySchema)
);

export function encodeIndex(entries: LogEntry[]): string {
  return encodeValue({
    columns: INDEX_COLUMNS,
    rows: entries.map(entry => INDEX_COLUMNS.map(column => entry[column])),
  });
}

/** Returns no entries when `text` is absent or corrupt. */
export function decodeIndex(text: string | null): LogEntry[] {
  return decodeValue(indexSchema, text) ?? [];
}
