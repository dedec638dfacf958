import { createReport } from '@/api/generated/sdk.gen';
import { getErrorMessageKey } from '@/i18n/errors';
import { translateMessage } from '@/i18n/translate';
import { reports } from '@/storage/reports';
import type { WriteSender } from '@/storage/writeQueueRunner';
import { showToast } from '@/ui/toast';

async function sendReport(id: string): Promise<void> {
  const report = reports.getRecord(id);
  if (report?.state !== 'queued') return;
  const { storyId, idiomId, reason, text } = report;
  await createReport({ body: { id, storyId, idiomId, reason, text } });
  // After an owner change in flight, the report must not enter the new owner's records.
  if (reports.getRecord(id)) await reports.putRecords([{ ...report, state: 'sent' }]);
}

export const reportSender: WriteSender = {
  kind: 'report',
  batchSize: 1,
  canSend: () => true,

  async sendRecords(ids) {
    await Promise.all(ids.map(sendReport));
  },

  reportRefusal(ids, error) {
    void reports.deleteRecords(ids);
    const explanation = translateMessage(getErrorMessageKey(error));
    showToast({ kind: 'warning', message: translateMessage('report.refused', { explanation }) });
  },
};
