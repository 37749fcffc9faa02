import { screen } from '@testing-library/react-native';
import { openDetail } from '../helpers/openDetail';
import { pressButton } from '../helpers/pressButton';

test('acceptance check 6: a listing without a website hides Website, and Call opens the dialer', async () => {
  const { device } = await openDetail({ phone: '+639175550100' });
  expect(
    screen.queryByRole('button', { name: 'Website' }),
  ).not.toBeOnTheScreen();

  await pressButton('Call');

  expect(device.linkOpener.openedUrls).toEqual(['tel:+639175550100']);
});
