import { readFileSync } from 'node:fs';
import type { ZodType } from 'zod';

/** Reads a CSV file with a header line and no quoted fields, and parses each row with `rowSchema`. */
export function readCsv<Row>(filePath: string, rowSchema: ZodType<Row>): Row[] {
  const lines = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  const [columnNames = [], ...rows] = lines.map((line) => line.split(','));
  return rows.map((fields) =>
    rowSchema.parse(Object.fromEntries(columnNames.map((name, index) => [name, fields[index]]))),
  );
}
