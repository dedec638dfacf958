import { Redirect, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { MAX_REPORT_TEXT_LENGTH, normalizeReportText, type ReportSubject } from '@/core/reports';
import { countCodePoints } from '@/core/text';
import { useTranslate } from '@/i18n/translate';
import { useOwner } from '@/storage/owner';
import { queueReport } from '@/storage/reports';
import { Button } from '@/ui/Button';
import { navigateBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/toast';

import { DetailsField } from './DetailsField';
import { ReasonPicker } from './ReasonPicker';
import { SubjectSummary } from './SubjectSummary';
import { useReportDraft } from './useReportDraft';

export function ReportSheet(): ReactNode {
  const { storyId, idiomId } = useLocalSearchParams<ReportSubject>();
  const ownerId = useOwner((owner) => owner.ownerId);
  if (!storyId && !idiomId) return <Redirect href="/" />;
  const draftKey = [ownerId, storyId, idiomId].join('/');
  return <ReportForm key={draftKey} draftKey={draftKey} storyId={storyId} idiomId={idiomId} />;
}

function ReportForm({ draftKey, ...subject }: ReportSubject & { draftKey: string }): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const { draft, updateDraft, deleteDraft } = useReportDraft(draftKey);
  const [hasPressedSend, setHasPressedSend] = useState(false);
  const { reason, text } = draft;

  function submitReport(): void {
    setHasPressedSend(true);
    if (countCodePoints(text) > MAX_REPORT_TEXT_LENGTH) return;
    // Also without a reason: on a small phone the keyboard leaves no room for the choices.
    Keyboard.dismiss();
    if (reason === null || !deleteDraft()) return;
    queueReport({ ...subject, reason, text: normalizeReportText(text) });
    showToast({ message: translate(isOnline ? 'report.thanks' : 'report.thanksOffline') });
    navigateBack();
  }

  return (
    <Sheet
      title={translate('report.title')}
      footer={
        <>
          <DetailsField text={text} onChange={(nextText) => updateDraft({ text: nextText })} />
          <Button icon={Send} label={translate('report.send')} onPress={submitReport} />
        </>
      }
    >
      <SubjectSummary {...subject} />
      <ReasonPicker
        value={reason}
        hasError={hasPressedSend && reason === null}
        onChange={(nextReason) => updateDraft({ reason: nextReason })}
      />
    </Sheet>
  );
}
