import type { ReportReason } from '@/api/generated/types.gen';

export const MAX_REPORT_TEXT_LENGTH = 300;

export type ReportSubject = { storyId?: string; idiomId?: string };

export interface ReportDraft {
  reason: ReportReason | null;
  text: string;
}

/** The server refuses a report with U+0000, which pasted text can hold invisibly. */
export function normalizeReportText(text: string): string {
  return text.replaceAll('\0', '').trim();
}
