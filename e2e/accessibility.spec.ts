import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { openScene, SCENES, waitForRender } from './loadScenes';

for (const scene of SCENES) {
  test(`axe reports no violation in ${scene.name}`, async ({ page }) => {
    await openScene(page, scene, 'tr');

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      const { violations } = await new AxeBuilder({ page }).analyze();

      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 60)} ${node.failureSummary}`),
      );
      expect(findings, colorScheme).toEqual([]);
    }
  });
}
