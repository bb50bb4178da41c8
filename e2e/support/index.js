export { expect } from '@playwright/test';
export { LARGE_TEXT, capture } from './capture';
export { captureLoadStates } from './captureLoadStates';
export * from './controls';
export * from './device';
export * from './fixtures';
export * from './network';
export * from './testData';
