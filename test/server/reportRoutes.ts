import type { ReportReceipt, ReportRequest } from '@/api/generated/types.gen';

import type { Handler, Reply, ServerRequest } from './http';

export class ReportRoutes {
  reportsById = new Map<string, ReportRequest>();

  handlers: Record<string, Handler> = {
    'POST /reports': ({ body }: ServerRequest<ReportRequest>): Reply<ReportReceipt> => {
      this.reportsById.set(body.id, body);
      return { data: { id: body.id } };
    },
  };

  listReports() {
    return [...this.reportsById.values()];
  }
}
