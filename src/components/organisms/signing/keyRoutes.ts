/** The routes that only the signing screens open. */
export const keyRoutes = { create: '/keys/new', import: '/keys/import' };
