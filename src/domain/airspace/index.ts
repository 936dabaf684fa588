export * from './activity';
export * from './mergeZones';
export * from './plans';

export * from './verticalLimits';
export * from './zone';
export * from './zoneIndex';
