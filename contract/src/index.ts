export * from './geo';
export * from './text';
