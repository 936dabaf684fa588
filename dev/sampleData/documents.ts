import {PDFDocument, type PDFPage, rgb, StandardFonts} from 'pdf-lib';

import {AERODROMES} from './aerodromes';
import {NAV_POINTS} from './navPoints';
import {convertToAscii} from './text';

const PAGE_SIZE: [number, number] = [420, 595];
const CHART_CENTER = {x: 210, y: 290};
const POINTS_PER_DEGREE = 900;
const CHART_COLOR = rgb(0.1, 0.3, 0.65);

function drawAerodromeChart(page: PDFPage, icao: string): void {
  const aerodrome = AERODROMES.find(candidate => candidate.icao === icao);
  page.drawCircle({
    ...CHART_CENTER,
    size: 160,
    borderColor: CHART_COLOR,
    borderDashArray: [6, 4],
  });
  if (!aerodrome) {
    return;
  }
  aerodrome.runways.forEach(({designator, lengthM, trueHeadingDeg}, index) => {
    const headingRad = ((trueHeadingDeg ?? 0) * Math.PI) / 180;
    const [dx, dy] = [Math.sin(headingRad) * 40, Math.cos(headingRad) * 40];
    const [x, y] = [CHART_CENTER.x, CHART_CENTER.y + index * 10];
    page.drawLine({
      start: {x: x - dx, y: y - dy},
      end: {x: x + dx, y: y + dy},
      thickness: 5,
    });
    page.drawText(`RWY ${designator}  ${lengthM} m`, {
      x: 36,
      y: 90 - index * 14,
      size: 10,
    });
  });
  aerodrome.frequencies.forEach(({label, mhz}, index) =>
    page.drawText(convertToAscii(`${label}  ${mhz}`), {
      x: 240,
      y: 90 - index * 14,
      size: 10,
    }),
  );
  for (const {name, lat, lon} of NAV_POINTS.filter(point =>
    point.aerodromeIds.includes(aerodrome.id),
  )) {
    const x = CHART_CENTER.x + (lon - aerodrome.lon) * POINTS_PER_DEGREE * 0.62;
    const y = CHART_CENTER.y + (lat - aerodrome.lat) * POINTS_PER_DEGREE;
    page.drawSvgPath('M 0 -6 L 6 5 L -6 5 Z', {x, y, color: CHART_COLOR});
    page.drawText(name, {x: x - 18, y: y - 16, size: 8, color: CHART_COLOR});
  }
}

/** A two-page PDF for any document path. A name that holds an ICAO code gets an aerodrome sketch. */
export async function renderDocumentPdf(urlPath: string): Promise<Buffer> {
  const fileName = decodeURIComponent(
    urlPath.slice(urlPath.lastIndexOf('/') + 1),
  );
  const title = convertToAscii(fileName)
    .replace(/\.pdf$|[^ -~]/g, '')
    .replace(/_/g, ' ');
  const icao = /EP[A-Z]{2}/.exec(title)?.[0];
  const document = await PDFDocument.create({updateMetadata: false});
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  for (const pageNumber of [1, 2]) {
    const page = document.addPage(PAGE_SIZE);
    page.drawRectangle({
      x: 24,
      y: 40,
      width: 372,
      height: 490,
      borderColor: rgb(0, 0, 0),
    });
    page.drawText(title, {x: 24, y: 545, size: 16, font: boldFont});
    page.drawText('SAMPLE DOCUMENT - NOT FOR FLIGHT', {
      x: 36,
      y: 505,
      size: 11,
      font: boldFont,
      color: rgb(0.75, 0.1, 0.1),
    });
    page.drawText(`Page ${pageNumber} of 2`, {x: 24, y: 22, size: 9});
    if (icao && pageNumber === 1) {
      drawAerodromeChart(page, icao);
    } else {
      page.drawText(
        'This page stands in for a section of the AIP.\nThe official text is published by PANSA.',
        {x: 36, y: 470, size: 11, lineHeight: 16},
      );
    }
  }
  return Buffer.from(await document.save());
}
