import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { AppPage } from './AppPage';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MIN_TARGET_SIZE_PX = 48;

// Each step changes one setting, and the last restores the defaults.
const VARIANTS = [
  { colorScheme: 'dark', viewport: LARGE_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: LARGE_VIEWPORT },
] as const;

/** Saves the current screen in both themes and sizes, and checks its accessibility in both themes. */
export async function captureScreen({ page }: AppPage, name: string): Promise<void> {
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilPainted(page);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });

    if (viewport === LARGE_VIEWPORT)
      expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await listSmallTargets(page), `${name}, touch targets`).toEqual([]);
}

async function waitUntilPainted(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
  });
  await page.waitForFunction(() =>
    window.quadratDev.maps.every(
      (map) => !map.getContainer().checkVisibility() || (map.loaded() && !map.isMoving()),
    ),
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A phone scrolls by touch and by screen reader gestures, so keyboard focus does not apply.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)} ${failureSummary?.slice(0, 200)}`,
      ),
    );
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]',
    )
    .evaluateAll(
      (elements, minSizePx) =>
        elements
          .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
          .filter((element) => {
            const { width, height } = element.getBoundingClientRect();
            return Math.round(Math.min(width, height)) < minSizePx;
          })
          .map((element) => element.ariaLabel ?? element.textContent ?? ''),
      MIN_TARGET_SIZE_PX,
    );
}
