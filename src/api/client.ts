import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

export function configureApi(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
