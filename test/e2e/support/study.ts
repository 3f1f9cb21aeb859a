import { expect } from '@playwright/test';
import type { App } from './launchApp';

type AnnotationText = { name: string; start: string; end: string; color?: string };

export async function openPanel({ page }: App, name: 'Map' | 'Analysis') {
  const panel = page.getByTestId(`${name.toLowerCase()}-panel`);
  await page.getByLabel(name, { exact: true }).click();
  await expect(panel).toBeVisible();
  return panel;
}

/** From the player, fills in and saves the annotation sheet. */
export async function addAnnotation({ page }: App, { name, start, end, color }: AnnotationText) {
  await page.getByRole('button', { name: 'Annotate' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Start' }).fill(start);
  await page.getByRole('textbox', { name: 'End' }).fill(end);
  if (color) await page.getByRole('radio', { name: color }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('New annotation')).toBeHidden();
}
