export const orderRoutes = { tabs: {}, buyer: {}, admin: {}, effects: [] };
