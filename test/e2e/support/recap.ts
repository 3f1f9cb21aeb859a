import type { Locator } from '@playwright/test';
import type { App } from './launchApp';

export async function chooseRecapOption(
  { page }: App,
  setting: 'Reason' | 'Camera' | 'Length',
  optionLabel: string,
) {
  await page.getByRole('button', { name: new RegExp(`^${setting}:`) }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}

/** Clicks `target`, which starts the recap. The page presses Pause itself, so no clip can end first. */
export async function startRecapPaused({ page }: App, target: Locator) {
  const pausing = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    const observer = new MutationObserver(() => {
      const pauseButton = document.querySelector<HTMLElement>('[aria-label="Pause"]');
      if (!pauseButton) return;
      observer.disconnect();
      pauseButton.click();
      resolve(undefined);
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    return { promise };
  });
  await target.click();
  await pausing.evaluate(({ promise }) => promise);
}
