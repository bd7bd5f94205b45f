/** A parsed value, or a refusal whose `message` is shown to the user. */
export type ParseResult<Value = number> =
  { ok: true; value: Value } | { ok: false; message: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function refuseInput(message: string): ParseResult<never> {
  return { ok: false, message };
}

/** Replaces a result of 0 with a refusal. */
export function refuseZero(result: ParseResult, message: string): ParseResult {
  return result.ok && result.value === 0 ? refuseInput(message) : result;
}
