import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { contrast, inkOn } from './color';
import { PALETTES } from './palette';

for (const [scheme, palette] of Object.entries(PALETTES)) {
  test(`every ${scheme} text colour reaches 4.5:1 on every ground`, () => {
    const pairs = [
      ...['ink', 'muted', 'accentText', 'dangerText'].flatMap((text) =>
        ['page', 'grouped', 'card', 'well', 'fill', 'wash'].map((ground) => [text, ground]),
      ),
      ['ink', 'raised'],
      ['onAccent', 'accent'],
      ['onAccent', 'danger'],
      ['onBright', 'solo'],
      ['onBright', 'good'],
    ];
    for (const [text, ground] of pairs) {
      assert.ok(contrast(palette[text], palette[ground]) >= 4.5, `${text} on ${ground}`);
    }
  });
}

test('the ink chosen for any colour reaches 4.5:1', () => {
  const colors = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colors, (color) => contrast(color, inkOn(color)) >= 4.5),
    { seed: 1 },
  );
});
