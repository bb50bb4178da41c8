import { expect } from '@playwright/test';
import { capture } from './capture';
import { getButton } from './controls';
import { failRequests, holdRequests } from './network';

/** Captures the loading and error states that `openScreen` leads to, then loads it. */
export const captureLoadStates = async (page, name, endpoint, openScreen) => {
  const retryButton = getButton(page, 'Retry');
  const restoreRequests = await failRequests(page, endpoint);
  const releaseRequests = await holdRequests(page, endpoint);
  await openScreen();
  await capture(page, `${name}-loading`);
  await releaseRequests();
  await expect(retryButton).toBeVisible();
  await capture(page, `${name}-error`);
  restoreRequests();
  await retryButton.click();
};
