export const catalogueRoutes = { tabs: {}, buyer: {}, admin: {}, effects: [] };
