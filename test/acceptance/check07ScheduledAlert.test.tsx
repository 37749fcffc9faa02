import { buildFixedRows } from '../factories/iqamah';
import { enableReminder, openMosque } from '../helpers/reminders';
import { parseManilaTime } from '../helpers/time';

test.each([
  ['today', '2027-01-11 18:42', '2027-01-11 19:15'],
  ['on the next day', '2027-01-11 19:20', '2027-01-12 19:15'],
])(
  'acceptance check 7: a reminder for Isha at 19:30 schedules an alert at 19:15 %s',
  async (_name, time, expectedTime) => {
    const { device } = await openMosque(buildFixedRows({ isha: '19:30' }), {
      time,
    });

    await enableReminder();

    expect((await device.scheduler.listPending())[0]).toMatchObject({
      prayer: 'isha',
      fireAt: parseManilaTime(expectedTime),
    });
  },
);
