import type { MessageCode, MessageValues } from "../messages/translate";

/** A cell's meaning, or the message that says what was expected instead. */
export type Parsed<Value> =
  { ok: true; value: Value } | { ok: false; code: MessageCode; values?: MessageValues };

export type Parser<Value> = (text: string) => Parsed<Value>;

export const accept = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });

export const refuse = (code: MessageCode, values?: MessageValues): Parsed<never> => ({
  ok: false,
  code,
  values,
});
