export { expect } from '@playwright/test';
export { capture } from './capture';
export * from './device';
export * from './fixtures';
export * from './network';
