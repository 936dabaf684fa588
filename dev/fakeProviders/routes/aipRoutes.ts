import {Router} from 'express';

import type {AipVolumeKind} from '@/generated';

import {AIP_VOLUME_KINDS, createAipTree} from '../../sampleData/aip';
import {renderDocumentPdf} from '../../sampleData/documents';
import {
  encodeAerodromePage,
  encodeDatasource,
  encodeIfrPointsPage,
  encodePage,
} from '../formats/eaip';
import type {ProviderData} from '../ProviderData';

function createIssueRoutes(volume: AipVolumeKind, data: ProviderData): Router {
  return Router()
    .get('/index-v2.html', (_request, response) => {
      response.send(encodePage([[`Sample AIP ${volume}`]]));
    })
    .get('/v2/js/datasource.js', (_request, response) => {
      response
        .type('js')
        .send(encodeDatasource(createAipTree(volume, data.aipAerodromes)));
    })
    .get('/eAIP/:page', ({params: {page}}, response) => {
      const aerodrome = data.aipAerodromes.find(({icao}) =>
        page.includes(icao),
      );
      if (aerodrome) {
        response.send(encodeAerodromePage(aerodrome));
      } else {
        response.send(
          page.startsWith('ENR 4.4')
            ? encodeIfrPointsPage(data.ifrPoints)
            : encodePage([]),
        );
      }
    })
    .get('/documents/*path', async (request, response) => {
      response.type('pdf').send(await renderDocumentPdf(request.path));
    });
}

/** PANSA's eAIP. Every issue directory exists, and has the same content. */
export function createAipRoutes(data: ProviderData): Router {
  const router = Router();
  for (const volume of AIP_VOLUME_KINDS) {
    router.use(
      `/ais/eaip${volume.toLowerCase()}/:issue`,
      createIssueRoutes(volume, data),
    );
  }
  return router;
}
