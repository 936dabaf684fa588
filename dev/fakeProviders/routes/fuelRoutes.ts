import {Router} from 'express';

import {createFuelPoints} from '../../sampleData/fuel';

/** The price feed of supplier A. */
export function createFuelRoutes(): Router {
  return Router().get('/fuel/feed', (_request, response) => {
    const stations = createFuelPoints(Date.now())
      .filter(({source}) => source === 'SUPPLIER_A')
      .map(({aerodromeIcao, prices}) => ({
        icao: aerodromeIcao,
        fuels: prices.map(({priceUpdatedAt, ...price}) => ({
          ...price,
          updatedAt: priceUpdatedAt,
        })),
      }));
    response.json({stations});
  });
}
