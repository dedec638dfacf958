import { selectSides, type SideSelection } from '@/core/sharing';
import { formatSource, type Story } from '@/core/stories';
import type { Translate } from '@/i18n/translate';

/** The link is alone on the last line, so that no receiver takes adjacent text as part of it. */
export function buildShareMessage(
  story: Story,
  selection: SideSelection,
  translate: Translate,
): string {
  const idiomLines = selectSides(story, selection).map(({ tone, idiom }) =>
    translate('share.messageIdiom', {
      tone: translate(`common.polarity.${tone}`),
      idiom: idiom.text,
      pinyin: idiom.pinyin,
    }),
  );
  const sourceLine = translate('share.source', { source: formatSource(story) });
  return [story.headline.text, ...idiomLines, sourceLine, story.sourceUrl].join('\n');
}
