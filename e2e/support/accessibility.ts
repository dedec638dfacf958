import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// These rules are about a browser's Tab order. On a phone, a view that is hidden from screen
// readers takes no focus, and a scroll view needs none.
const TAB_ORDER_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

export async function expectAccessiblePage(page: Page, disabledRules: string[] = []) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(disabledRules)
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect(problems).toEqual([]);
}

export async function expectAccessibleScreen(page: Page) {
  await expectAccessiblePage(page, TAB_ORDER_RULES);
}
