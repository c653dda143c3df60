import type { Field } from './openApi.js';

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  /** A `Buffer` value is an uploaded file. */
  body?: Record<string, unknown>;
}

export function getValueAt(input: unknown, path: Field['path']): unknown {
  return path.reduce((value, key) => Object(value)[key], input);
}

function replaceValue(container: unknown, [key, ...rest]: Field['path'], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, container);
  return Object.assign(copy, { [key]: replaceValue(getValueAt(container, [key]), rest, value) });
}

/** Returns a copy of `input` with `value` at `path`. `undefined` omits the field. */
export function setValueAt(input: RequestInput, path: Field['path'], value: unknown): RequestInput {
  return Object(replaceValue(input, path, value));
}
