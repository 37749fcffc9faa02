import { expect, type Page } from '@playwright/test';
import { completeOnboarding, setNetwork, test } from './fixtures';
import type { GabayServer } from './GabayServer';

function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function consentAndSubmit(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await getButton(page, 'Submit').click();
}

function publishOnlySubmission(
  server: GabayServer,
  ...approveFlags: string[]
): void {
  const rows = server.listRows<{ id: string }>('submissions', 'list');
  expect(rows).toHaveLength(1);
  server.runCommand('submissions', 'approve', rows[0]!.id, ...approveFlags);
  server.runCommand('publish');
}

/** Starts on My submissions and ends on the place's detail. */
async function updateAndOpenPlace(page: Page, name: string): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Check for update').click();
  await expect(page.getByText(/^Directory version 2/)).toBeVisible();
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByTestId('place-row').filter({ hasText: name }).click();
}

test('a place submitted offline reaches the directory after review', async ({
  page,
  server,
}) => {
  await completeOnboarding(page);
  await setNetwork(page, 'offline');
  await getButton(page, 'Add').click();
  await page.getByRole('combobox', { name: 'Category' }).selectOption('food');
  await getField(page, 'Name').fill('Dodol ni Babu Norhata');
  await page
    .getByRole('combobox', { name: 'Province' })
    .selectOption('Lanao del Sur');
  await page.getByRole('checkbox', { name: 'All halal' }).click();
  await getField(page, 'Where does it say so?').fill('Sign at the counter');
  await getField(page, 'Phone').fill('0917 555 0100');
  await consentAndSubmit(page);
  await expect(page.getByText('Will send when online')).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  expect(server.listRows('submissions', 'list')).toEqual([]);

  await setNetwork(page, 'online');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  publishOnlySubmission(server, '--lat', '8.0034', '--lng', '124.2839');
  await updateAndOpenPlace(page, 'Dodol ni Babu Norhata');

  await expect(page.getByText(/Source: Sign at the counter/)).toBeVisible();
  await expect(getButton(page, 'Call')).toBeVisible();
});

test('a corrected iqamah time reaches the mosque’s timetable', async ({
  page,
  server,
}) => {
  await completeOnboarding(page);
  await getButton(page, 'Add').click();
  await page.getByRole('radio', { name: 'Correction' }).click();
  await page
    .getByRole('searchbox', { name: 'Search by name or city' })
    .fill('masjid');
  await page
    .getByRole('button', { name: /Masjid/ })
    .first()
    .click();
  const name = await getField(page, 'Name').inputValue();
  await getField(page, 'Isha').fill('8.47');
  await consentAndSubmit(page);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  publishOnlySubmission(server);
  await updateAndOpenPlace(page, name);

  await expect(page.getByText('8:47 PM', { exact: true })).toBeVisible();
});

test('Submit scrolls to the first error and focuses it', async ({ page }) => {
  await completeOnboarding(page);
  await getButton(page, 'Add').click();
  await page.getByRole('combobox', { name: 'Category' }).selectOption('food');

  await consentAndSubmit(page);

  await expect(getField(page, 'Name')).toBeFocused();
  await expect(
    page.getByText('Enter a name of 2 to 120 characters'),
  ).toBeInViewport();
});
