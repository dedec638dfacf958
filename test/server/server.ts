// The in-memory server: an axios adapter that stores and returns records, and repeats no rule.
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/api/generated/client.gen';

import { networkState } from '../fakes/device';
import { AccountRoutes } from './accountRoutes';
import { ContentRoutes } from './contentRoutes';
import { buildErrorReply, type Handler, type Reply, type ServerRequest } from './http';
import { ReportRoutes } from './reportRoutes';

export const API_URL = 'https://api.test';

class FakeServer {
  content = new ContentRoutes();
  reports = new ReportRoutes();
  accounts = new AccountRoutes();
  requests: ServerRequest[] = [];
  /** Keyed by method and path. A test replaces an entry to inject a fault. */
  handlers: Record<string, Handler> = {
    ...this.content.handlers,
    ...this.reports.handlers,
    ...this.accounts.handlers,
  };

  reset() {
    Object.assign(this, new FakeServer());
    client.setConfig({ baseURL: API_URL, adapter: (config) => this.answerRequest(config) });
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  private async answerRequest(config: InternalAxiosRequestConfig) {
    if (!networkState.isConnected) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const request = parseRequest(config);
    this.requests.push(request);
    const handler = this.handlers[request.route];
    const reply: Reply = handler ? await handler(request) : buildErrorReply(404, 'not_found');
    const { status = 200, headers = {} } = reply;
    const data = reply.data === undefined ? '' : JSON.parse(JSON.stringify(reply.data));
    const response = { status, statusText: '', headers, data, config };
    if (status >= 300) throw new AxiosError(`status ${status}`, undefined, config, null, response);
    return response;
  }
}

function parseRequest(config: InternalAxiosRequestConfig): ServerRequest {
  const url = new URL(config.url!);
  const [, idiomId] = /^\/idioms\/(.+)/.exec(url.pathname) ?? [];
  return {
    route: `${config.method!.toUpperCase()} ${idiomId ? '/idioms/{id}' : url.pathname}`,
    params: {
      ...Object.fromEntries(url.searchParams),
      ...(idiomId && { id: decodeURIComponent(idiomId) }),
    },
    headers: config.headers,
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

export const server = new FakeServer();
