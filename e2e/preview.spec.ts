import { expect, test } from '@playwright/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Scan' }).click();
  await page.getByRole('button', { name: 'Trigger 4F2A' }).click();
  await page.getByRole('button', { name: 'Timelapse' }).click();
});

test('runs a timelapse on the simulator and shows its notification', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Interval' }).fill('1');
  await page.getByRole('textbox', { name: 'Shots' }).fill('3');

  await page.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(page.getByLabel('3 of 3 shots')).toBeVisible();
  await expect(page.getByText('Timelapse finished')).toBeVisible();
});

test('takes the device out of range from the simulator panel', async ({ page }) => {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByLabel('1 of 300 shots').waitFor();

  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('switch', { name: 'In range' }).click();

  await expect(page.getByText('Disconnected, session continues')).toBeVisible();
});

test('keeps a preset across a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Save as preset' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunset TL');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Sunset TL' })).toBeVisible();
});
