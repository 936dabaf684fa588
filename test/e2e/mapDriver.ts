import {expect, type Locator, type Page} from '@playwright/test';

import type {Position} from '@/domain/geo';
import {
  createProjection,
  type MapCamera,
  type ScreenPoint,
} from '@/domain/mapOverlays/viewport';

import {
  MAP_SELECTOR,
  MOVE_CAMERA_EVENT,
} from '../../dev/preview/map/mapElement';

/** Longer than the map's long-press threshold. */
const LONG_PRESS_HOLD_MS = 900;
const DRAG_STEP_COUNT = 10;

export function getMap(page: Page): Locator {
  return page.locator(MAP_SELECTOR).filter({visible: true});
}

/** The camera at the end of the last movement. */
export async function getMapCamera(page: Page): Promise<MapCamera> {
  return JSON.parse((await getMap(page).getAttribute('data-camera'))!);
}

export async function centerMapOn(
  page: Page,
  {lat, lon}: Position,
  zoom: number,
): Promise<void> {
  const camera: MapCamera = {center: {lat, lon}, zoom, headingDeg: 0};
  await expect(async () => {
    await getMap(page).evaluate(
      (element, {type, detail}) =>
        element.dispatchEvent(new CustomEvent(type, {detail})),
      {
        type: MOVE_CAMERA_EVENT,
        detail: camera,
      },
    );
    expect(await getMapCamera(page)).toMatchObject({
      center: {lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1)},
      zoom,
    });
  }).toPass();
}

/** Where `position` is on the page. */
export async function getPagePoint(
  page: Page,
  position: Position,
): Promise<ScreenPoint> {
  const box = (await getMap(page).boundingBox())!;
  const {x, y} = createProjection({
    camera: await getMapCamera(page),
    size: box,
  })(position);
  return {x: box.x + x, y: box.y + y};
}

export async function doubleTapMap(
  page: Page,
  position: Position,
): Promise<void> {
  const {x, y} = await getPagePoint(page, position);
  await page.mouse.dblclick(x, y);
}

export async function longPressMap(
  page: Page,
  position: Position,
): Promise<void> {
  const {x, y} = await getPagePoint(page, position);
  await page.mouse.click(x, y, {delay: LONG_PRESS_HOLD_MS});
}

/** Drags the marker at `from`, or pans the map if there is none. */
export async function dragOnMap(
  page: Page,
  from: Position,
  to: Position,
): Promise<void> {
  const start = await getPagePoint(page, from);
  const end = await getPagePoint(page, to);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: DRAG_STEP_COUNT});
  await page.mouse.up();
}
