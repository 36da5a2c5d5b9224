export const PORTS = { PORT: '13000', SIMULATOR_PORT: '13001', APP_PORT: '18081' };

export const SERVER_URL = `http://127.0.0.1:${PORTS.PORT}`;
export const SIMULATOR_URL = `http://127.0.0.1:${PORTS.SIMULATOR_PORT}`;
export const APP_URL = `http://127.0.0.1:${PORTS.APP_PORT}`;
