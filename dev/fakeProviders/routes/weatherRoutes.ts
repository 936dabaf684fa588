import {Router} from 'express';
import {z} from 'zod';

import {readCodeList} from '../../fakeHttp/query';
import {renderChartImage} from '../../sampleData/chartImage';
import {
  createGamets,
  createSigmets,
  getChartValidMs,
} from '../../sampleData/weather';
import {
  encodeInternationalSigmet,
  encodeReport,
} from '../formats/aviationWeather';
import {encodeGamets, encodeSigmet, encodeStations} from '../formats/imgw';
import type {ProviderData} from '../ProviderData';

const REPORT_KINDS = ['METAR', 'TAF'] as const;

/** IMGW answers 400 to any other parameter. */
const imgwQuerySchema = z.strictObject({
  params: z.enum(['metar', 'taf', 'metar,taf', 'new_sigmet', 'gamet']),
  format: z.literal('json'),
});

/** IMGW and aviationweather.gov. SIGMET, GAMET and the chart always come from the sample. */
export function createWeatherRoutes(data: ProviderData): Router {
  const router = Router();
  let chart: {validMs: number; png: Promise<Buffer>} | undefined;

  for (const kind of REPORT_KINDS) {
    router.get(
      `/aviationweather/${kind.toLowerCase()}`,
      (request, response) => {
        const stations = readCodeList(request, 'ids') ?? [];
        const reports = data
          .getWeatherReports(kind, Date.now())
          .filter(({station}) => stations.includes(station));
        response
          .status(reports.length > 0 ? 200 : 204)
          .json(reports.map(encodeReport));
      },
    );
  }
  return router
    .get('/aviationweather/isigmet', (_request, response) => {
      response.json(createSigmets(Date.now()).map(encodeInternationalSigmet));
    })
    .get('/imgw/data/last', (request, response) => {
      const {params} = imgwQuerySchema.parse(request.query);
      const nowMs = Date.now();
      if (params === 'new_sigmet') {
        response.json(createSigmets(nowMs).map(encodeSigmet));
      } else if (params === 'gamet') {
        response.json(encodeGamets(createGamets(nowMs)));
      } else {
        const kinds = REPORT_KINDS.filter(kind =>
          params.includes(kind.toLowerCase()),
        );
        response.json(
          encodeStations(
            kinds.flatMap(kind => data.getWeatherReports(kind, nowMs)),
          ),
        );
      }
    })
    .get('/imgw/image/significant/pl', async (_request, response) => {
      const validMs = getChartValidMs(Date.now());
      if (chart?.validMs !== validMs) {
        chart = {validMs, png: renderChartImage(validMs)};
      }
      response.type('png').send(await chart.png);
    });
}
