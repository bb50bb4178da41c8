export const adminRoutes = { tabs: {}, buyer: {}, admin: {}, effects: [] };
