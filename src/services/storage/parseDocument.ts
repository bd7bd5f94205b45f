import { z } from 'zod';

export interface DocumentFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
  defaultData: Data;
}

export type DocumentProblem = 'unreadable' | 'partlyInvalid' | 'newerVersion';

export interface ParsedDocument<Data> {
  /** Null if nothing could be used. */
  data: Data | null;
  problem: DocumentProblem | null;
}

const envelopeSchema = z.looseObject({ version: z.int().positive() });

/** Drops each invalid array element, and resets any other invalid top-level value to its default. */
function removeInvalidValues(
  json: Record<string, unknown>,
  defaultData: object,
  issues: z.core.$ZodIssue[],
): object {
  const entries = Object.entries(defaultData).map(([key, defaultValue]: [string, unknown]) => {
    const value = json[key];
    const invalidIndexes = new Set(
      issues.filter(({ path }) => path[0] === key).map(({ path }) => path[1]),
    );
    if (invalidIndexes.size === 0) return [key, value];
    if (!Array.isArray(value) || invalidIndexes.has(undefined)) return [key, defaultValue];
    return [key, value.filter((_, index) => !invalidIndexes.has(index))];
  });
  return Object.fromEntries(entries);
}

/** Validates a stored file, keeping every valid record. Throws if `text` is not a versioned object. */
export function parseDocument<Data extends object>(
  text: string,
  { version, schema, defaultData }: DocumentFormat<Data>,
): ParsedDocument<Data> {
  const json = envelopeSchema.parse(JSON.parse(text));
  if (json.version > version) return { data: null, problem: 'newerVersion' };
  const result = schema.safeParse(json);
  if (result.success) return { data: result.data, problem: null };
  const data = schema.parse(removeInvalidValues(json, defaultData, result.error.issues));
  return { data, problem: 'partlyInvalid' };
}
