import type { Handler } from './http';

export class ReportRoutes {
  handlers: Record<string, Handler> = {};
}
