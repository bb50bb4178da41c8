export * from './catalogue';
export * from './colors';
export * from './layout';
export * from './orderStatus';
export * from './typography';
