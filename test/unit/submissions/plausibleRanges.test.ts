import { readFileSync } from 'node:fs';
import { parseClockTime } from '../../../src/domain/manilaTime';
import { getPlausibleRange } from '../../../src/domain/submission/iqamahEntries';
import { PRAYERS } from '../../../src/domain/types';

const serverSource = readFileSync('server/internal/directory/iqamah.go', 'utf8');

it.each(PRAYERS)('accepts the same %s times as the server', prayer => {
  const entryPattern = new RegExp(`api.Prayer${prayer}: +{"(.+)", "(.+)"}`, 'i');
  const [, earliest = '', latest = ''] = entryPattern.exec(serverSource) ?? [];

  expect(getPlausibleRange(prayer)).toEqual({
    earliest: parseClockTime(earliest),
    latest: parseClockTime(latest),
  });
});
