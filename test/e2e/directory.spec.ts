import { expect } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { completeOnboarding, launchApp, test } from './fixtures';

test('the directory goes from PostgreSQL to the screen and outlasts the server', async ({
  page,
  server,
}) => {
  const placeCount = server.listRows('places', 'list').length;
  await completeOnboarding(page);
  await expect(page.getByText(`${placeCount} places`)).toBeVisible();

  await server.stop();
  // Two days later an update check is due, so the app meets the outage.
  await launchApp(page, {
    time: format(addDays(new Date(), 2), "yyyy-MM-dd'T'HH:mm"),
  });
  await expect(page.getByText('Using saved directory')).toBeVisible();
  await expect(page.getByText(`${placeCount} places`)).toBeVisible();

  await page.getByRole('searchbox').fill('beef and rice');
  await page.getByRole('button', { name: 'Beef & Rice' }).click();
  await expect(
    page.getByRole('heading', { name: 'Beef & Rice' }),
  ).toBeVisible();
  await expect(page.getByText('65 Globo de Oro Street')).toBeVisible();
});
