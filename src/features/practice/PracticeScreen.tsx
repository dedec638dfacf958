import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { CrosswordCard } from '@/features/crossword/CrosswordCard';
import { useDayStreak } from '@/features/progress/useProgress';
import { QuizCard } from '@/features/quiz/QuizCard';
import { WrongAnswerBookCard } from '@/features/review/WrongAnswerBookCard';
import { useTranslate } from '@/i18n/translate';
import { Header } from '@/ui/Header';
import { Screen, ScreenBody } from '@/ui/Screen';

import { GoalBanner } from './GoalBanner';
import { HeaderCounter } from './HeaderCounter';
import { usePracticeIdioms } from './usePracticeIdioms';

export function PracticeScreen(): ReactNode {
  const translate = useTranslate();
  const practiceIdioms = usePracticeIdioms();
  const dayStreak = useDayStreak();
  return (
    <Screen>
      <Header
        title={translate('common.tabs.practice')}
        subtitle={translate('practice.subtitle')}
        actions={
          <HeaderCounter
            icon={Flame}
            value={String(dayStreak)}
            label={translate('practice.streak', { count: dayStreak })}
          />
        }
      />
      <ScreenBody>
        <GoalBanner />
        <QuizCard {...practiceIdioms} />
        <CrosswordCard {...practiceIdioms} />
        <WrongAnswerBookCard {...practiceIdioms} />
      </ScreenBody>
    </Screen>
  );
}
