import { listSkinCheckReminderTimes } from '../../src/domain/skinCheckReminders';
import { createSettings } from '../helpers/domainFixtures';

it.each([
  ['keeps times outside quiet hours', {}, ['08:00', '21:00']],
  ['omits a disabled morning reminder', { morningCheckEnabled: false }, ['21:00']],
  ['omits a disabled evening reminder', { eveningCheckEnabled: false }, ['08:00']],
  ['moves a quiet morning time to quietEnd', { quietEnd: '09:30' }, ['09:30', '21:00']],
  ['moves a quiet evening time before quietStart', { quietStart: '21:00' }, ['08:00', '20:45']],
  ['wraps at midnight', { quietStart: '00:05', eveningCheckTime: '01:00' }, ['08:00', '23:50']],
  ['merges equal times', { eveningCheckTime: '08:00' }, ['08:00']],
  ['uses quietEnd when the waking time is 10 minutes', { quietStart: '07:10' }, ['07:00']],
  [
    'keeps a night time when quiet hours are off',
    { quietEnabled: false, eveningCheckTime: '23:00' },
    ['08:00', '23:00'],
  ],
])('%s', (_title, fields, expectedTimes) => {
  const enabledFields = { morningCheckEnabled: true, eveningCheckEnabled: true };
  const settings = createSettings({ ...enabledFields, ...fields });
  expect(listSkinCheckReminderTimes(settings)).toEqual(expectedTimes);
});
