import type { App } from './launchApp';

export async function chooseRecapOption(
  { page }: App,
  setting: 'Reason' | 'Camera' | 'Length',
  optionLabel: string,
) {
  await page.getByRole('button', { name: new RegExp(`^${setting}:`) }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}
