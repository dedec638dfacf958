import type { ReactNode } from 'react';

import { localizeMeaning } from '@/core/languages';
import type { StorySide } from '@/core/stories';
import { openIdiom, openStoryMenu } from '@/features/navigation';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

interface IdiomLinkProps extends Pick<TouchableProps, 'style' | 'children'> {
  side: StorySide;
  storyId: string;
}

/** Opens Idiom Detail. A long press opens the story's menu, as anywhere else on the card. */
export function IdiomLink({ side, storyId, ...props }: IdiomLinkProps): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  return (
    <Touchable
      label={`${side.idiom.text}, ${translate(`common.polarity.${side.tone}`)}`}
      accessibilityHint={localizeMeaning(side.idiom, language).text}
      onPress={() => openIdiom(side.idiom.id, 'card')}
      onLongPress={() => openStoryMenu(storyId)}
      {...props}
    />
  );
}
