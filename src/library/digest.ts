/** Where a sample came from, and whether a pad is locked, make no difference to the sound. */
const IGNORED_KEYS = new Set(['sampleId', 'locked']);

/** JSON that is equal for equal sounds, whatever the order of their keys. */
export function canonical(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(canonical).join()}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value ?? null);
  const fields = Object.entries(value)
    .filter(([key, field]) => field !== undefined && !IGNORED_KEYS.has(key))
    .map(([key, field]) => `${JSON.stringify(key)}:${canonical(field)}`);
  return `{${fields.sort().join()}}`;
}

/** 64 bits from two multiplicative hashes. It tells sounds apart, and is no defence against forgery. */
export function digestOf(value: unknown): string {
  const text = canonical(value);
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b);
  }
  return [high, low].map((half) => (half >>> 0).toString(16).padStart(8, '0')).join('');
}
