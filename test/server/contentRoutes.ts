import type { IdiomCatalog, IdiomDetail, NewsStory, StoryFeed } from '@/api/generated/types.gen';
import { zIdiomSummary } from '@/api/generated/zod.gen';

import { buildNewsStory, NEGATIVE_IDIOM, POSITIVE_IDIOM } from '../builders';
import { buildErrorReply, type Handler, type Reply } from './http';

export class ContentRoutes {
  stories: NewsStory[] = [buildNewsStory()];
  idioms: IdiomDetail[] = [POSITIVE_IDIOM, NEGATIVE_IDIOM];

  handlers: Record<string, Handler> = {
    'GET /stories': (): Reply<StoryFeed> => {
      const ids = this.stories.flatMap((story) => [story.positiveIdiomId, story.negativeIdiomId]);
      const idioms = this.listSummaries().filter((idiom) => ids.includes(idiom.id));
      return { data: { stories: this.stories, idioms } };
    },
    'GET /idioms': (): Reply<IdiomCatalog> => ({
      headers: { etag: `"${this.idioms.length}"` },
      data: { idioms: this.listSummaries(), dictionaryVersions: { idioms: '2020_20260929' } },
    }),
    'GET /idioms/{id}': ({ params }) => {
      const idiom = this.idioms.find(({ id }) => id === params.id);
      return idiom ? { data: idiom } : buildErrorReply(404, 'not_found');
    },
  };

  private listSummaries() {
    return this.idioms.map((idiom) => zIdiomSummary.parse(idiom));
  }
}
