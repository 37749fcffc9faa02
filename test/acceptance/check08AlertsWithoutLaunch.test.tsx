import { millisecondsInDay } from 'date-fns/constants';
import { buildFixedRows, buildRow, FIXED_TIMES } from '../factories/iqamah';
import { enableReminder, openMosque } from '../helpers/reminders';

const fixedRows = buildFixedRows({ ...FIXED_TIMES, jumuah: '12:15' });
const offsetRows = fixedRows.map(row =>
  row.prayer === 'maghrib' ? buildRow('maghrib', { offsetMinutes: 5 }) : row,
);

test.each([
  ['fixed times', 'ios', fixedRows],
  ['a Maghrib offset', 'ios', offsetRows],
  ['a Maghrib offset', 'android', offsetRows],
] as const)(
  'acceptance check 8: with %s on %s, all prayers fire for 20 days without a launch or a background refresh',
  async (_name, platform, rows) => {
    const { device, unmount } = await openMosque(rows, { platform });
    await enableReminder();
    unmount();

    const totalCounts = Array.from({ length: 20 }, () => {
      device.clock.advance(millisecondsInDay);
      return device.scheduler.listDelivered().length;
    });

    expect(totalCounts).toEqual(
      totalCounts.map((_count, day) => 5 * (day + 1)),
    );
  },
);
