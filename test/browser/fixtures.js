import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { driveApp } from './app.js';

export { expect };

/** The demo's logins (see dev/README.md), to look through. A test that changes anything makes its own people. */
export const demo = JSON.parse(process.env.LAMPION_DEMO);

const SETTLE_MS = 450;
const UNTRANSLATED =
  /\b(account|cards|common|discovery|door|errors|event|hosting|inbox|map|safety|settings|staff|support|tickets)\.[a-zA-Z_]+|\{\{|\bundefined\b|\bNaN\b/;

const picturesLoaded = () =>
  [...document.images].every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    return image.complete || top >= innerHeight || left >= innerWidth || bottom <= 0 || right <= 0;
  });

async function seriousAccessFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 300)}`);
}

export const test = base.extend({
  async app({ page }, provide) {
    const app = await driveApp(page);
    await provide(app);
    expect(app.complaints).toEqual([]);
  },

  /** `await otherApp()` is a second person's phone. */
  async otherApp({ browser }, provide) {
    const apps = [];
    await provide(async () => {
      apps.push(await driveApp(await (await browser.newContext()).newPage()));
      return apps.at(-1);
    });
    await Promise.all(apps.map(({ page }) => page.context().close()));
    expect(apps.flatMap((app) => app.complaints)).toEqual([]);
  },

  /** Photographs the screen into screenshots/<size>/<name>.png, and checks its wording and accessibility. */
  async shoot({ page }, provide, { project }) {
    await provide(async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.waitForFunction(picturesLoaded);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await page.locator('body').innerText(), name).not.toMatch(UNTRANSLATED);
      expect.soft(await seriousAccessFaults(page), name).toEqual([]);
    });
  },
});
