export * from './cart';
export * from './factories';
export * from './fakePlatform';
export * from './fakeServer';
export { placeFakeOrder } from './fakeServer/orderingRoutes';
export * from './renderApp';
export * from './testPhone';
export * from './faults';
