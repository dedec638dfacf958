import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { DAILY_GOAL } from '@/core/progress';
import { ProgressRing } from '@/features/progress/ProgressRing';
import { useTodayCount } from '@/features/progress/useProgress';
import { formatDay } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { useToday } from '@/ui/clock';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Touchable } from '@/ui/Touchable';

export function NewsHeader(): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const today = useToday();
  const learnedCount = useTodayCount();
  return (
    <Header
      title={translate('common.appName')}
      titleLanguage={language === 'zh-Hant' ? language : 'en'}
      subtitle={formatDay(today, language)}
      actions={
        <>
          <IconButton
            icon={Search}
            variant="header"
            label={translate('news.search')}
            onPress={() => router.navigate('/search')}
          />
          <Touchable
            label={translate('me.goal.progress', { learnedCount, goal: DAILY_GOAL })}
            onPress={() => router.navigate('/sheets/daily-goal')}
          >
            <ProgressRing learnedCount={learnedCount} size={52} />
          </Touchable>
        </>
      }
    />
  );
}
