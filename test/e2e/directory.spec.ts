import { expect, type Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { completeOnboarding, test } from './fixtures';

async function openSearchResult(page: Page, text: string, placeName: string) {
  await page.getByPlaceholder('Search food, mosques, cities').fill(text);
  await page.getByRole('button', { name: placeName }).click();
  await expect(page.getByRole('heading', { name: placeName })).toBeVisible();
}

test('the directory goes from PostgreSQL to the screen and outlasts the server', async ({
  page,
  server,
}) => {
  const placeCount = server.listRows('places', 'list').length;
  await completeOnboarding(page);
  await expect(page.getByText(`${placeCount} places`)).toBeVisible();

  await server.stop();
  // Two days later an update check is due, so the app meets the outage.
  await page.goto(
    `/?time=${format(addDays(new Date(), 2), "yyyy-MM-dd'T'HH:mm")}`,
  );
  await expect(page.getByText('Using saved directory')).toBeVisible();
  await expect(page.getByText(`${placeCount} places`)).toBeVisible();

  await openSearchResult(page, 'beef and rice', 'Beef & Rice');
  await expect(page.getByText('65 Globo de Oro Street')).toBeVisible();
});
