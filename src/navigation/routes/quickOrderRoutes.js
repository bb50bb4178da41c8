export const quickOrderRoutes = { tabs: {}, buyer: {}, admin: {}, effects: [] };
