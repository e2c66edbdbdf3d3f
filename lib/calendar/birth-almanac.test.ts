import { formatInstant } from '@/test/fixtures';

import { listBirthCandidates } from './birth-almanac';
import { ME_MONTH, NAAL } from './numbering';

const timeZone = 'Asia/Kolkata';

it.each([
  ['1958-02-03', '14:00', { meMonth: ME_MONTH.makaram, naalIndex: NAAL.pooyam, thidhiIndex: 14 }],
  ['1944-05-10', '09:00', { meMonth: ME_MONTH.medam, naalIndex: NAAL.thrikketta, thidhiIndex: 17 }],
])('finds the almanac of a birth on %s at %s', (date, time, expected) => {
  expect(listBirthCandidates({ date, time, timeZone })).toMatchObject([expected]);
});

it('takes the month from the Sun’s sign, although the civil date is still in Dhanu', () => {
  const [{ meMonth }] = listBirthCandidates({ date: '2027-01-14', time: '23:30', timeZone });

  expect(meMonth).toBe(ME_MONTH.makaram);
});

it('returns the changeover time when the time of birth is unknown', () => {
  const [first, second] = listBirthCandidates({ date: '2027-01-08', time: null, timeZone }).slice(
    -2,
  );

  expect([first.naalIndex, second.naalIndex]).toEqual([NAAL.pooradam, NAAL.uthradam]);
  expect(formatInstant(second.startsAt)).toBe('2027-01-08 09:13');
});

it('interprets the time in the zone of the town', () => {
  const query = { date: '2027-01-08', time: '08:00' };

  expect(listBirthCandidates({ ...query, timeZone })[0].naalIndex).toBe(NAAL.pooradam);
  expect(listBirthCandidates({ ...query, timeZone: 'Asia/Dubai' })[0].naalIndex).toBe(
    NAAL.uthradam,
  );
});
