import { screen } from '@testing-library/react-native';
import { openDetail } from '../helpers/openDetail';
import { pressButton } from '../helpers/pressButton';

const contacts = {
  phone: '+639175550100',
  website: 'https://amina.example.ph',
  facebook: 'https://www.facebook.com/amina',
};

it.each([
  ['Directions', 'https://maps.apple.com/?daddr=14.5958,120.9853'],
  ['Website', contacts.website],
  ['Facebook', contacts.facebook],
])('%s opens %s', async (label, url) => {
  const { device } = await openDetail(contacts);

  await pressButton(label);

  expect(device.linkOpener.openedUrls).toEqual([url]);
});

it.each([
  ['Directions', /^Couldn’t open a maps app/, '14.5958,120.9853'],
  ['Call', /The number is \+63 917 555 0100/, contacts.phone],
  ['Website', /^Couldn’t open this link/, contacts.website],
  ['Facebook', /^Couldn’t open this link/, contacts.facebook],
])('%s offers a copy when no app opens it', async (label, message, text) => {
  const { device } = await openDetail(contacts);
  device.linkOpener.hasHandler = false;

  await pressButton(label);
  expect(screen.getByText(message)).toBeOnTheScreen();
  await pressButton('Copy');

  expect(device.textSharer.copiedText).toBe(text);
});

it('offers each of several phone numbers', async () => {
  const { device } = await openDetail({ phone: '+639175550100;+63285550100' });

  await pressButton('Call');
  expect(screen.getByText('+63 917 555 0100')).toBeOnTheScreen();
  await pressButton('+63 2 8555 0100');

  expect(device.linkOpener.openedUrls).toEqual(['tel:+63285550100']);
});

it.each(['intent://x', 'http://example.ph'])(
  'does not open the website %s',
  async website => {
    const { device } = await openDetail({ website });

    await pressButton('Website');

    expect(device.linkOpener.openedUrls).toEqual([]);
    expect(screen.getByText('Couldn’t open this link.')).toBeOnTheScreen();
  },
);

it('copies the address without repeating the city', async () => {
  const { device } = await openDetail({ address: '4 Sample Lane, Manila' });

  await pressButton('Copy address');

  expect(device.textSharer.copiedText).toBe(
    '4 Sample Lane, Manila, Metro Manila',
  );
});

it('shares the address, claim, source and a map link', async () => {
  const { device } = await openDetail({
    name: 'Beef & Rice',
    badges: ['all_halal'],
    halalStatement: 'No pork is served.',
  });

  await pressButton('Share');

  expect(device.textSharer.sharedTexts[0]?.split('\n')).toEqual([
    'Beef & Rice',
    '12 Sample Street, Manila, Metro Manila',
    'All halal',
    '“No pork is served.”',
    'Source: Sample data · checked 3 Dec 2026',
    'Confirm halal status with the establishment.',
    'https://www.google.com/maps/search/?api=1&query=14.5958%2C120.9853',
  ]);
});

it('says in the shared text that a place has no halal claim', async () => {
  const { device } = await openDetail({ badges: ['muslim_owned'] });

  await pressButton('Share');

  expect(device.textSharer.sharedTexts[0]).toContain('No halal claim');
});

it('reports a share sheet that fails to open', async () => {
  const { device } = await openDetail({});
  jest.spyOn(device.textSharer, 'shareText').mockRejectedValue(new Error());

  await pressButton('Share');

  expect(screen.getByText(/^Couldn’t open sharing/)).toBeOnTheScreen();
});
