import type { MessageCode, MessageValues } from "../messages/translate";

/** The message that says what was expected instead. */
export interface Refusal {
  ok: false;
  code: MessageCode;
  values?: MessageValues;
}

/** What a cell or a file means, or why it was refused. */
export type Parsed<Value> = { ok: true; value: Value } | Refusal;

export type Parser<Value> = (text: string) => Parsed<Value>;

export const accept = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });

export const refuse = (code: MessageCode, values?: MessageValues): Refusal => ({
  ok: false,
  code,
  values,
});
