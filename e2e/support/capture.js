import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/paths';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** The options of `capture` that add a phone with large text. */
export const LARGE_TEXT = { hasLargeText: true };

const SMALL_PHONE = { width: 360, height: 640, textScale: 100 };
const STANDARD_PHONE = { width: 390, height: 844, textScale: 100 };
const LARGE_TEXT_PHONE = { width: 430, height: 932, textScale: 130 };

// Lists measure their cells, and sheets animate, for a few frames after a change.
const LAYOUT_DELAY_MS = 350;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// These rules concern keyboard focus and ARIA structure, which phones do not have.
const BROWSER_ONLY_RULES = [
  'aria-allowed-attr',
  'aria-hidden-focus',
  'aria-prohibited-attr',
  'aria-required-children',
  'aria-required-parent',
  'scrollable-region-focusable',
];

const emulatePhone = async (page, { width, height, textScale }) => {
  await page.setViewportSize({ width, height });
  await page.evaluate(scale => {
    document.documentElement.style.textSizeAdjust = `${scale}%`;
  }, textScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.locator('[data-image-loading="true"]')).toHaveCount(0);
};

const findAccessibilityViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) =>
        `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
};

/**
 * Writes screenshots/<area>/<width>/<name>.png for each phone size and checks
 * accessibility. `hasLargeText` adds a large phone with text at 130%.
 */
export const capture = async (page, name, { hasLargeText = false } = {}) => {
  const area = path.basename(test.info().file, '.screens.js');
  const phones = hasLargeText
    ? [LARGE_TEXT_PHONE, SMALL_PHONE, STANDARD_PHONE]
    : [SMALL_PHONE, STANDARD_PHONE];

  for (const phone of phones) {
    await emulatePhone(page, phone);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, area, `${phone.width}/${name}.png`),
      style: '.system-banner, .system-control { display: none }',
    });
  }
  expect
    .soft(await findAccessibilityViolations(page), `accessibility of ${name}`)
    .toEqual([]);
};
