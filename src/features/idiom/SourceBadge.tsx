import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { ContentSource } from '@/api/generated/types.gen';
import { useTranslate } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';

const APPEARANCES = {
  dictionary: { icon: BookOpenCheck, tint: 'primary' },
  model: { icon: Sparkles, tint: 'neutral' },
  moderator: { icon: BadgeCheck, tint: 'correct' },
} as const;

export function SourceBadge({ source }: { source: ContentSource }): ReactNode {
  const translate = useTranslate();
  return <Badge label={translate(`idiom.source.authors.${source}`)} {...APPEARANCES[source]} />;
}
