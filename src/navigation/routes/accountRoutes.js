export const accountRoutes = { tabs: {}, buyer: {}, admin: {}, effects: [] };
