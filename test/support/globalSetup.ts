export { buildServerBundle as setup } from './serverProcess';
