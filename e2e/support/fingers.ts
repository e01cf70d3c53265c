import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A place in an element, as shares of its width and height. */
export async function pointIn(locator: Locator, across = 0.5, down = 0.5): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

/** Real touches, several at once. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let points: Point[] = [];
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', next: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: next.map((point, id) => ({ ...point, id })) });
  return {
    async press(...at: Point[]) {
      await send('touchStart', (points = at));
    },
    async slideTo(...to: Point[]) {
      const STEPS = 12;
      for (let step = 1; step <= STEPS; step++) {
        const along = (from: number, end: number) => from + ((end - from) * step) / STEPS;
        await send(
          'touchMove',
          points.map(({ x, y }, id) => ({ x: along(x, to[id]!.x), y: along(y, to[id]!.y) })),
        );
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
      points = to;
    },
    lift: () => send('touchEnd', []),
  };
}
