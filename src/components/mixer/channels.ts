/** What the mixer's panel shows. */
export type Channel = { kind: 'track' | 'bus'; index: number } | { kind: 'master' };

export const busName = (index: number): string => `Bus ${index + 1}`;
