import { is } from 'valibot';

const FORMAT_VERSION = 1;

export function serializeValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null if `text` is absent, malformed, of another version or does not match `schema`. */
export function parseValue(text, schema) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION && is(schema, data) ? data : null;
  } catch {
    return null;
  }
}
