export * from './analyzeRoute';
export * from './assessCrossing';
export * from './crossingOrder';
export * from './flightBands';
export * from './legGeometry';
export * from './terrainClearance';
export * from './shiftLegs';
export * from './unlocatedReservations';
