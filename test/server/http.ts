import type { AxiosRequestHeaders } from 'axios';

import type { ErrorResponse } from '@/api/generated/types.gen';

export interface ServerRequest<Body = any> {
  /** The method and the path, such as `GET /stories`. */
  route: string;
  params: Record<string, string>;
  headers: AxiosRequestHeaders;
  body: Body;
}

export interface Reply<Data = unknown> {
  status?: number;
  headers?: Record<string, string>;
  data?: Data;
}

export type Handler = (request: ServerRequest) => Reply | Promise<Reply>;

export const CAPTIVE_PORTAL_REPLY: Reply = { data: '<html><body>Sign in to Wi-Fi</body></html>' };

export function buildErrorReply(status: number, code = 'error'): Reply<ErrorResponse> {
  return { status, data: { code, message: code } };
}
