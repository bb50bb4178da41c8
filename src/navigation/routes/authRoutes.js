export const authRoutes = { signedOut: {}, passwordChange: {} };
