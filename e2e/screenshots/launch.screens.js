import { LARGE_TEXT, capture, expect, getButton, test } from '../support';

test('unreadable keychain', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('keychain.tokens', '{'));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'launch-error', LARGE_TEXT);
});
