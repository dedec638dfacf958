import { useState } from 'react';

import type { ReportDraft } from '@/core/reports';

const EMPTY_DRAFT: ReportDraft = { reason: null, text: '' };

/** Outlives the sheet, which a swipe, a tap outside or the back button closes without a question. */
const draftsByKey = new Map<string, ReportDraft>();

interface ReportDraftState {
  draft: ReportDraft;
  updateDraft: (changes: Partial<ReportDraft>) => void;
  /** Returns false when the draft was already deleted, as on the second tap of a double tap. */
  deleteDraft: () => boolean;
}

/** `draftKey` must not change while the caller is mounted. */
export function useReportDraft(draftKey: string): ReportDraftState {
  const [draft, setDraft] = useState(() => draftsByKey.get(draftKey) ?? EMPTY_DRAFT);
  const [isDeleted, setIsDeleted] = useState(false);
  return {
    draft,
    updateDraft(changes) {
      // An input method commits its composition when the field loses focus, after the submission.
      if (isDeleted) return;
      const nextDraft = { ...EMPTY_DRAFT, ...draftsByKey.get(draftKey), ...changes };
      draftsByKey.set(draftKey, nextDraft);
      setDraft(nextDraft);
    },
    deleteDraft() {
      setIsDeleted(true);
      return draftsByKey.delete(draftKey);
    },
  };
}
