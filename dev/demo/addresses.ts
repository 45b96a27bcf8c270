export const DEV_API_PORT = 8000;
export const DEV_APP_PORT = 8082;
export const DEV_API_URL = `http://127.0.0.1:${DEV_API_PORT}`;
