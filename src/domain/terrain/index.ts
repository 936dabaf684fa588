export * from './corridor';
export * from './legTerrain';
export * from './terrain';
