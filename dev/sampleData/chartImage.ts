import {readFile} from 'node:fs/promises';
import path from 'node:path';

import initializeCanvasKit, {type CanvasKit} from 'canvaskit-wasm';

import {FIR_OUTLINE} from './firOutline';
import {createCircleRing, type LatLon} from './shapes';
import {formatIso} from './time';
import {SIGMET_RING} from './weather';

const IMAGE_SIZE = 1000;
const FONT_PATH = path.join(
  __dirname,
  '../../src/assets/fonts/JetBrainsMono-Regular.ttf',
);

// prettier-ignore
const OUTLINES: [color: string, isClosed: boolean, points: LatLon[]][] = [
  ['#667085', true, FIR_OUTLINE],
  ['#15803d', true, createCircleRing([54.1, 18], 62)],
  ['#b45309', true, createCircleRing([50.1, 22.2], 30)],
  ['#b91c1c', true, SIGMET_RING],
  ['#1d4ed8', false, [[55.4, 21.6], [54.2, 20.8], [53.1, 19.2], [52.5, 16.8], [52.3, 14]]],
];

// prettier-ignore
const LABELS: [text: string, position: LatLon][] = [
  ['BKN 007/040', [54.2, 16.9]], ['RA BR 3500M', [53.95, 16.9]], ['COLD FRONT 15KT', [52.75, 19]],
  ['SCT 035/060', [51.7, 18]], ['0°C 065', [51.4, 18.3]], ['LCA FG', [50.05, 21.7]], ['MTW', [49.42, 19.85]],
];

let canvasKitPromise: Promise<CanvasKit> | undefined;

function projectPoint([lat, lon]: LatLon): [number, number] {
  return [(lon - 13.4) * 87, 90 + (56 - lat) * 124];
}

/** A low-level significant weather chart as PNG. The valid time is drawn, so each issue has its own hash. */
export async function renderChartImage(validMs: number): Promise<Buffer> {
  const canvasKit = await (canvasKitPromise ??= initializeCanvasKit());
  const surface = canvasKit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE)!;
  const canvas = surface.getCanvas();
  const fontBytes = new Uint8Array(await readFile(FONT_PATH));
  const font = new canvasKit.Font(
    canvasKit.Typeface.MakeTypefaceFromData(fontBytes.buffer),
    26,
  );
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeWidth(4);
  canvas.clear(canvasKit.WHITE);

  for (const [color, isClosed, points] of OUTLINES) {
    paint.setColor(canvasKit.parseColorString(color));
    const vertices = isClosed ? [...points, points[0]] : points;
    canvas.drawPoints(
      canvasKit.PointMode.Polygon,
      vertices.flatMap(projectPoint),
      paint,
    );
  }
  paint.setColor(canvasKit.BLACK);
  for (const [text, position] of LABELS) {
    canvas.drawText(text, ...projectPoint(position), paint, font);
  }
  canvas.drawText(
    'SIGWX SFC-FL100 EPWW  SAMPLE - NOT FOR FLIGHT',
    24,
    44,
    paint,
    font,
  );
  canvas.drawText(
    `VALID ${formatIso(validMs).slice(0, 16).replace('T', ' ')} UTC`,
    24,
    80,
    paint,
    font,
  );

  const image = surface.makeImageSnapshot();
  const png = Buffer.from(image.encodeToBytes()!);
  [image, paint, font].forEach(resource => resource.delete());
  surface.dispose();
  return png;
}
