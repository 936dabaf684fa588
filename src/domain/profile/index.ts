export * from './labelPlacer';
export * from './labels';
export * from './routeLocations';
export * from './scale';
export * from './shapes';
export * from './terrainProfile';
export * from './obstacles';
