import { formatInstant, parseInstant } from '@/test/fixtures';

import { buildSunTimes } from './kaalam';

it.each([
  ['Sunday', '2027-01-03', '16:30', '18:00', '15:00', '16:30'],
  ['Monday', '2027-01-04', '07:30', '09:00', '13:30', '15:00'],
  ['Tuesday', '2027-01-05', '15:00', '16:30', '12:00', '13:30'],
  ['Wednesday', '2027-01-06', '12:00', '13:30', '10:30', '12:00'],
  ['Thursday', '2027-01-07', '13:30', '15:00', '09:00', '10:30'],
  ['Friday', '2027-01-08', '10:30', '12:00', '07:30', '09:00'],
  ['Saturday', '2027-01-09', '09:00', '10:30', '06:00', '07:30'],
])(
  'computes Rahu and Gulika kaalam on a %s with daylight from 06:00 to 18:00',
  (_, date, ...expected) => {
    const daylight = {
      sunrise: parseInstant(`${date} 06:00`),
      sunset: parseInstant(`${date} 18:00`),
    };

    const { rahuStart, rahuEnd, gulikaStart, gulikaEnd } = buildSunTimes(date, daylight);

    const instants = [rahuStart, rahuEnd, gulikaStart, gulikaEnd];
    expect(instants.map((instant) => formatInstant(instant).slice(-5))).toEqual(expected);
  },
);
