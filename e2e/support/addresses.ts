export const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '8100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8101';

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
