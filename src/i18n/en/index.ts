import { about } from './about';
import { account } from './account';
import { common } from './common';
import { crossword } from './crossword';
import { favorites } from './favorites';
import { idiom } from './idiom';
import { leaderboard } from './leaderboard';
import { me } from './me';
import { news } from './news';
import { park } from './park';
import { practice } from './practice';
import { quiz } from './quiz';
import { report } from './report';
import { review } from './review';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { speech } from './speech';

export const en = {
  about,
  account,
  common,
  crossword,
  favorites,
  idiom,
  leaderboard,
  me,
  news,
  park,
  practice,
  quiz,
  report,
  review,
  search,
  settings,
  share,
  speech,
};
