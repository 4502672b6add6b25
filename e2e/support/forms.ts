import { expect } from '@playwright/test';

export const field = (page, label) =>
  page.getByRole('textbox', { name: label, exact: true });

export const picker = (page, label) =>
  page.getByRole('combobox', { name: label, exact: true });

export const dialog = (page, name) => page.getByRole('dialog', { name });

export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name });

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await field(page, label).fill(value);
}

/** Presses, in turn, the buttons whose names begin with these words. */
export async function press(page, ...labels) {
  for (const label of labels)
    await page
      .getByRole('button', { name: new RegExp(`^${label}`) })
      .last()
      .click();
}

/** Picks from an action sheet, which ignores presses while it slides in. */
export async function pick(page, label) {
  const option = page.getByRole('button', { name: label, exact: true });
  await option.waitFor();
  await expect(async () => {
    if (await option.isVisible()) await option.click({ timeout: 2000 });
    await expect(option).toBeHidden({ timeout: 2000 });
  }).toPass();
}
