import assert from 'node:assert/strict';

export function assertNear(actual: number, expected: number, tolerance: number, what = 'value'): void {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${what} is ${actual}, not ${expected} ± ${tolerance}`);
}

export function assertBelow(actual: number, limit: number, what = 'value'): void {
  assert.ok(actual < limit, `${what} is ${actual}, not below ${limit}`);
}

export function assertAbove(actual: number, limit: number, what = 'value'): void {
  assert.ok(actual > limit, `${what} is ${actual}, not above ${limit}`);
}
