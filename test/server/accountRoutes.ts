import type { Handler } from './http';

export class AccountRoutes {
  handlers: Record<string, Handler> = {};
}
