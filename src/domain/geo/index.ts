export * from './boundingBox';
export * from './declination';
export * from './geometry';
export * from './greatCircle';
export * from './position';
export * from './legCache';
export * from './legCrossings';
