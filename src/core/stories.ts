import type { IdiomSummary, NewsStory, StoryFeed } from '@/api/generated/types.gen';

import { findTranslation, type Language, type LocalizedText, localizeText } from './languages';
import { isIdiomVisible } from './studentFilter';

export type Tone = 'positive' | 'negative';

export interface StorySide {
  tone: Tone;
  idiom: IdiomSummary;
  /** The Chinese rewrite, which contains the idiom. */
  text: string;
  translation: LocalizedText | null;
}

type StoryFacts = Pick<
  NewsStory,
  'id' | 'date' | 'category' | 'status' | 'createdAt' | 'sourceName' | 'sourceAuthor' | 'sourceUrl'
>;

/** A story as the user may see it: in their language, after the student filter. */
export interface Story extends StoryFacts {
  headline: LocalizedText;
  summary: LocalizedText;
  positive: StorySide;
  negative: StorySide | null;
}

interface Audience {
  language: Language;
  studentMode: boolean;
}

export function listVisibleStories(feed: StoryFeed, { language, studentMode }: Audience): Story[] {
  const idiomsById = new Map(feed.idioms.map((idiom) => [idiom.id, idiom]));

  function buildSide(story: NewsStory, tone: Tone): StorySide | null {
    const idiom = idiomsById.get(story[`${tone}IdiomId`] ?? '');
    const text = story[`${tone}Text`];
    if (!idiom || !text || !isIdiomVisible(idiom, studentMode)) return null;
    const translation = findTranslation(story[`${tone}TextByLang`], language);
    return { tone, idiom, text, translation };
  }

  return feed.stories.flatMap((story) => {
    const positive = buildSide(story, 'positive');
    if (!positive || (studentMode && story.sensitive)) return [];
    return {
      id: story.id,
      date: story.date,
      category: story.category,
      status: story.status,
      createdAt: story.createdAt,
      sourceName: story.sourceName,
      sourceAuthor: story.sourceAuthor,
      sourceUrl: story.sourceUrl,
      headline: localizeText(story.headline, story.headlineByLang, language),
      summary: localizeText(story.summaryByLang['zh-Hant'] ?? '', story.summaryByLang, language),
      positive,
      negative: studentMode ? null : buildSide(story, 'negative'),
    };
  });
}

export function listSides({ positive, negative }: Story): StorySide[] {
  return negative ? [positive, negative] : [positive];
}

export function findSide(story: Story, idiomId: string): StorySide | undefined {
  return listSides(story).find(({ idiom }) => idiom.id === idiomId);
}

/** Returns the stories of the newest date. `stories` is in the feed's order, newest first. */
export function listTodayStories(stories: readonly Story[]): Story[] {
  return stories.filter((story) => story.date === stories[0]?.date);
}

export function formatSource({ sourceName, sourceAuthor }: Story): string {
  return sourceAuthor ? `${sourceName} / ${sourceAuthor}` : sourceName;
}
