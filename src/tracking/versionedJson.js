const FORMAT_VERSION = 1;

/** Returns the stored form of every tracking value; docs/tracking.md describes them. */
export const serializeValue = (value) => JSON.stringify({ version: FORMAT_VERSION, ...value });

/** Returns null for a missing value. Throws for another format version, so that it is not overwritten. */
export function parseValue(text) {
  if (text === null) return null;
  const { version, ...value } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Expected stored format version=${FORMAT_VERSION}, found version=${version}`);
  }
  return value;
}
