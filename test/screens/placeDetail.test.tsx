import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Place } from '../../src/domain/types';
import { buildMosque, buildPlace, buildSnapshot } from '../factories/directory';
import { openDetail } from '../helpers/openDetail';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, renderApp } from '../helpers/renderApp';

const STALE_TITLE = 'Last checked over a year ago';

describe('content', () => {
  it('shows the listing with its statement, source and footer', async () => {
    await openDetail({
      name: 'Amina’s Kitchen',
      subcategory: 'fast_food',
      badges: ['all_halal'],
      halalStatement: 'No pork is served.',
      sourceLabel: 'Sign at the counter',
      tags: ['fried_chicken', 'maranao'],
    });

    for (const text of [
      'Amina’s Kitchen',
      'Fast food · Manila, Metro Manila',
      'All halal',
      'No pork is served.',
      'Source: Sign at the counter · checked 3 Dec 2026',
      'Fried chicken · Maranao',
      '12 Sample Street, Manila, Metro Manila',
      'Confirm halal status with the establishment.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['ice_cream', 'Ice cream'],
    ['constructor', 'Constructor'],
    ['', 'Food'],
  ])('labels the subcategory "%s" as "%s"', async (subcategory, label) => {
    await openDetail({ subcategory });

    expect(
      screen.getByText(`${label} · Manila, Metro Manila`),
    ).toBeOnTheScreen();
  });

  it('shows the distance once the position is known', async () => {
    const { device, services } = await openDetail({ lat: 14.6, lng: 121 });
    device.positionProvider.setPosition({ lat: 14.61, lng: 121 });

    await act(() => services.position.requestPosition());

    expect(screen.getByText(/Metro Manila · 1\.1 km$/)).toBeOnTheScreen();
  });

  it('opens the correction form for the place', async () => {
    const { navigationRef } = await openDetail({ id: 'kitchen' });

    await pressButton('Suggest a correction');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SubmissionForm',
      params: { placeId: 'kitchen' },
    });
  });
});

describe('trust', () => {
  it.each<[Place['badges']]>([[[]], [['muslim_owned', 'vegetarian']]])(
    'says that there is no halal claim when the badges are %p',
    async badges => {
      await openDetail({ badges });

      expect(screen.getByText('No halal claim')).toBeOnTheScreen();
      expect(screen.queryByText('Halal statement')).not.toBeOnTheScreen();
    },
  );

  it('attributes a badge without a statement to its source', async () => {
    await openDetail({ badges: ['halal_options'] });

    expect(
      screen.getByText(/^The source lists this place as “Halal options”/),
    ).toBeOnTheScreen();
  });

  it('shows the source of a mosque, and no missing claim', async () => {
    await openDetail(buildMosque());

    expect(screen.getByText(/^Source: Sample data/)).toBeOnTheScreen();
    expect(screen.queryByText('No halal claim')).not.toBeOnTheScreen();
  });

  it('does not mark a source that is exactly a year old', async () => {
    await openDetail({ sourceCheckedAt: '2026-01-11' });

    expect(screen.queryByText(STALE_TITLE)).not.toBeOnTheScreen();
  });

  it('asks for a correction when the source is over a year old', async () => {
    const { navigationRef } = await openDetail({
      sourceCheckedAt: '2026-01-10',
    });
    expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();

    await pressButton('Send a correction');

    expect(navigationRef.getCurrentRoute()?.name).toBe('SubmissionForm');
  });
});

describe('nearby places', () => {
  const places = [
    buildMosque({ id: 'mosque', name: 'Masjid Near', lat: 14.6 }),
    buildMosque({ id: 'distant', name: 'Masjid Distant', lat: 8 }),
    buildPlace({ id: 'unclaimed', name: 'No Claim', lat: 14.601 }),
    buildPlace({ name: 'Owned', lat: 14.602, badges: ['muslim_owned'] }),
    buildPlace({ name: 'Options', lat: 14.604, badges: ['halal_options'] }),
    buildPlace({ name: 'Halal', lat: 14.603, badges: ['all_halal'] }),
  ];

  async function openPlace(placeId: string) {
    const app = await renderApp({ snapshot: buildSnapshot(places) });
    await app.navigate('PlaceDetail', { placeId });
  }

  function getNearbyLabels(): string[] {
    return screen
      .getAllByLabelText(/, [\d.]+ k?m$/)
      .map(row => row.props.accessibilityLabel);
  }

  it('lists only food with a halal badge for a mosque, nearest first', async () => {
    await openPlace('mosque');

    expect(getNearbyLabels()).toEqual([
      'Halal, All halal · Manila, 334 m',
      'Options, Halal options · Manila, 445 m',
    ]);
  });

  it('lists the mosques within 50 km for a restaurant', async () => {
    await openPlace('unclaimed');

    expect(getNearbyLabels()).toEqual(['Masjid Near, Manila, 111 m']);
  });

  it('says when nothing is within 50 km', async () => {
    await openPlace('distant');

    expect(
      screen.getByText('No halal food is listed within 50 km.'),
    ).toBeOnTheScreen();
  });

  it('returns from a nearby place to the first one', async () => {
    await openPlace('unclaimed');
    await pressButton(/^Masjid Near/);
    expect(
      screen.getByRole('heading', { name: 'Masjid Near' }),
    ).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'No Claim' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows the kept place for a merged id', async () => {
    const snapshot = buildSnapshot([buildPlace({ id: 'kept', name: 'Kept' })], {
      placeRedirects: { merged: 'kept' },
    });
    const app = await renderApp({ snapshot });

    await app.navigate('PlaceDetail', { placeId: 'merged' });

    expect(screen.getByRole('heading', { name: 'Kept' })).toBeOnTheScreen();
  });

  it('says so when an update removes the open place', async () => {
    const { device, services } = await openDetail({});
    device.server.snapshot = buildSnapshot([buildPlace()], { version: 2 });

    await act(() => services.directory.checkForUpdate({ force: true }));
    await advanceTimers();

    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });

  it('leads from an unlisted place to Browse', async () => {
    const app = await renderApp();
    await app.navigate('PlaceDetail', { placeId: 'unknown' });

    await pressButton('Browse places');

    expect(app.navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
    ]);
  });

  it('shows a skeleton while the query runs', async () => {
    const app = await renderApp();
    jest
      .spyOn(app.device.database, 'query')
      .mockReturnValue(new Promise(() => {}));

    await app.navigate('PlaceDetail', { placeId: 'ranao' });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('recovers from a failed query with Retry', async () => {
    const app = await renderApp();
    const query = jest
      .spyOn(app.device.database, 'query')
      .mockRejectedValue(new Error('database is locked'));
    await app.navigate('PlaceDetail', { placeId: 'ranao' });
    query.mockRestore();

    await pressButton('Retry');

    expect(
      screen.getByRole('heading', { name: 'Ranao Palapa Kitchen' }),
    ).toBeOnTheScreen();
  });
});

it('names the place in the header once the hero has scrolled away', async () => {
  await openDetail({ name: 'Satti Corner' });
  const getHeadings = () =>
    screen.getAllByRole('heading', { name: 'Satti Corner' });
  expect(getHeadings()).toHaveLength(1);

  fireEvent.scroll(screen.getByText('Suggest a correction'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(getHeadings()).toHaveLength(2);
});
