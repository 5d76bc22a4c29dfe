import type { Locator, Page } from '@playwright/test';

export const POINTER_TYPES = ['touch', 'mouse'] as const;
type PointerType = (typeof POINTER_TYPES)[number];

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 12;

/** The centre of `target`, once it has stopped moving and receives pointer events. */
async function getCenter(target: Locator): Promise<Point> {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByTouch(page: Page, start: Point, distance: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    const progress = moveIndex / MOVE_COUNT;
    const point = { x: start.x + distance.x * progress, y: start.y + distance.y * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

async function dragByMouse(page: Page, start: Point, distance: Point) {
  await page.mouse.down();
  await page.mouse.move(start.x + distance.x, start.y + distance.y, { steps: MOVE_COUNT });
  await page.mouse.up();
}

/** Drags from the centre of `target` by `distance`, in CSS pixels. */
export async function dragElement(
  target: Locator,
  distance: Point,
  pointerType: PointerType = 'touch',
) {
  const drag = pointerType === 'touch' ? dragByTouch : dragByMouse;
  await drag(target.page(), await getCenter(target), distance);
}
