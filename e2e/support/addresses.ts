export const E2E_API_PORT = 8010;
export const E2E_APP_PORT = 8011;

// Set both variables to test against servers that are already running.
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${E2E_API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${E2E_APP_PORT}`;
