/** Apart from the dev ports, so that tests can run beside `npm run dev`. */
export const API_PORT = 18787;
export const APP_PORT = 18081;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
