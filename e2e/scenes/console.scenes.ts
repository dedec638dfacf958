import { test } from '@playwright/test';

import { expectAccessiblePage } from '../support/accessibility';
import { API_URL } from '../support/addresses';
import { FIRST_STORY } from '../support/app';
import { openConsole } from '../support/console';

const PATHS_BY_SCENE = {
  login: null,
  reports: '/reports',
  stories: '/stories',
  story: `/stories/${FIRST_STORY.id}`,
  correction: `/stories/${FIRST_STORY.id}/correction`,
  idioms: '/idioms',
  idiom: `/idioms/${FIRST_STORY.positiveIdiom}`,
  dictionary: '/dictionary',
  pipeline: '/pipeline',
  nicknames: '/nicknames',
  history: '/history',
  'not-found': '/stories/expired',
};

for (const colorScheme of ['light', 'dark'] as const) {
  for (const width of [390, 1280]) {
    test.describe(() => {
      test.use({ colorScheme, viewport: { width, height: 900 } });

      for (const [name, path] of Object.entries(PATHS_BY_SCENE)) {
        test(`console-${name} ${colorScheme}_${width}`, async ({ page }) => {
          await (path ? openConsole(page, path) : page.goto(`${API_URL}/admin`));
          await page.screenshot({
            path: `screenshots/console-${name}/${colorScheme}_${width}.png`,
          });
          await expectAccessiblePage(page);
        });
      }
    });
  }
}
