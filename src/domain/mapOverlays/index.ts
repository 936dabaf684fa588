export * from './extraOverlays';
export * from './viewport';
export * from './collisionGrid';
