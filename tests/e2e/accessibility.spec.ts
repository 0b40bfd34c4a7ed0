import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { SCREEN_STATES } from './support/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no WCAG violation`, async ({ phone, page }) => {
    await openState(phone);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_TAGS)
        .exclude('[aria-label="Dev panel"]')
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}`),
        ),
      ).toEqual([]);
    }
  });
}
