import {gzipSync} from 'node:zlib';

import {type Request, type RequestHandler, Router} from 'express';
import {z} from 'zod';

import {zPlanType} from '@/generated/zod.gen';

import type {FakeState} from '../fakeHttp/FakeState';
import {readCodeList} from '../fakeHttp/query';
import {renderChartImage} from '../sampleData/chartImage';
import {renderDocumentPdf} from '../sampleData/documents';
import {formatIso} from '../sampleData/time';
import * as fixtures from './fixtures';

const planQuerySchema = z.object({plan: zPlanType});
const tileSchema = z.object({lat: z.coerce.number(), lon: z.coerce.number()});
const chartSchema = z.object({validMs: z.coerce.number()});

function serveJson(
  createBody: (nowMs: number, request: Request) => object,
): RequestHandler {
  return (request, response) => {
    response.json(createBody(Date.now(), request));
  };
}

/** Express answers 304 by itself when `If-None-Match` equals the ETag. */
function serveDataset(
  createBody: (
    nowMs: number,
    apiUrl: string,
  ) => {version: string; asOfUtc: string | null},
): RequestHandler {
  return (request, response) => {
    const body = createBody(Date.now(), `http://${request.get('host')}`);
    response
      .set({
        ETag: `"${body.version}"`,
        'X-As-Of-Utc': body.asOfUtc,
        'Cache-Control': 'no-cache',
      })
      .json(body);
  };
}

export function createDataRoutes(state: FakeState): Router {
  return Router()
    .get('/health', serveJson(fixtures.createHealthResponse))
    .get('/zones', serveDataset(fixtures.createZonesResponse))
    .get('/aerodromes', serveDataset(fixtures.createAerodromesResponse))
    .get('/navpoints', serveDataset(fixtures.createNavPointsResponse))
    .get('/aip', serveDataset(fixtures.createAipResponse))
    .get(
      '/activations',
      serveJson((nowMs, {query}) => ({
        ...fixtures.createActivationsResponse(
          state.getSampleTimeMs(),
          planQuerySchema.parse(query).plan,
          state.amendedAtMs,
        ),
        asOfUtc: formatIso(nowMs),
      })),
    )
    .get(
      '/weather/metar',
      serveJson((nowMs, request) =>
        fixtures.createWeatherResponse(
          nowMs,
          'METAR',
          readCodeList(request, 'station'),
        ),
      ),
    )
    .get(
      '/weather/taf',
      serveJson((nowMs, request) =>
        fixtures.createWeatherResponse(
          nowMs,
          'TAF',
          readCodeList(request, 'station'),
        ),
      ),
    )
    .get('/sigmet', serveJson(fixtures.createSigmetsResponse))
    .get('/gamet', serveJson(fixtures.createGametsResponse))
    .get('/sigwx', serveJson(fixtures.createSigwxResponse))
    .get(
      '/notams',
      serveJson((nowMs, request) =>
        fixtures.createNotamsResponse(nowMs, readCodeList(request, 'location')),
      ),
    )
    .get('/terrain', serveJson(fixtures.createTerrainResponse))
    .get('/files/terrain/:lat/:lon', (request, response) => {
      const {lat, lon} = tileSchema.parse(request.params);
      response
        .set('Content-Encoding', 'gzip')
        .type('bin')
        .send(gzipSync(fixtures.createTerrainTile(lat, lon)));
    })
    .get('/files/sigwx/:validMs.png', async (request, response) => {
      response
        .type('png')
        .send(
          await renderChartImage(chartSchema.parse(request.params).validMs),
        );
    })
    .get('/files/documents/*path', async (request, response) => {
      response.type('pdf').send(await renderDocumentPdf(request.path));
    });
}
