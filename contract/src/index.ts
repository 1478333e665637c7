export * from './geo';
export * from './geohash';
export * from './responses';
export * from './text';
export * from './tip';
export * from './tip-text';
