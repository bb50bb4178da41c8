export * from './cart';
export * from './factories';
export * from './fakePlatform';
export * from './fakeServer';
export { placeFakeOrder } from './fakeServer/orderingRoutes';
export { changeFakeOrderStatus } from './fakeServer/orderStatusRoutes';
export * from './renderApp';
export * from './testPhone';
export * from './faults';
