import { capture, expect, test } from '../support';

test('unreadable keychain', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('keychain.tokens', '{'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'launch-error', { hasLargeText: true });
});
