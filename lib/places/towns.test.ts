import { HOUR_MS } from '@/lib/time/units';
import { getUtcOffset } from '@/lib/time/zoned-time';

import { REFERENCE_PLACE } from './place';
import { searchTimeZones } from './time-zones';
import { TOWNS, findNearbyTown, getTownPlace, groupTownsByRegion, searchTowns } from './towns';

// prettier-ignore
const DISTRICTS = [
  'Thiruvananthapuram', 'Kollam', 'Pathanamthitta', 'Alappuzha', 'Kottayam', 'Idukki', 'Ernakulam',
  'Thrissur', 'Palakkad', 'Malappuram', 'Kozhikode', 'Wayanad', 'Kannur', 'Kasaragod',
];

it('has a town for each of the 14 districts', () => {
  expect(DISTRICTS.filter((district) => searchTowns(district).length !== 1)).toEqual([]);
});

it('gives each town a zone within two hours of its solar time', () => {
  const getErrorHours = ({ timeZone, longitude }) =>
    Math.abs(getUtcOffset(Date.UTC(2027, 0, 8), timeZone) / HOUR_MS - longitude / 15);

  expect(TOWNS.filter((town) => getErrorHours(town) > 2)).toEqual([]);
});

it('lists Kochi at the reference place', () => {
  expect(getTownPlace('Kochi')).toEqual(REFERENCE_PLACE);
});

it.each([
  ['calicut', 'Kozhikode'],
  ['TRIVANDRUM ', 'Thiruvananthapuram'],
  ['abudhabi', 'Abu Dhabi'],
  ['തൃശൂര്\u200d', 'Thrissur'],
  ['ഖത്തർ', 'Doha'],
])('finds "%s" as %s', (query, name) => {
  expect(searchTowns(query).map((town) => town.name)).toEqual([name]);
});

it('lists the Gulf first on a phone in Dubai', () => {
  expect([...groupTownsByRegion(TOWNS, 'Asia/Dubai').keys()]).toEqual([
    'gulf',
    'kerala',
    'india',
    'world',
  ]);
});

it('finds no town near a remote position', () => {
  expect(findNearbyTown({ latitude: 0, longitude: 0 })).toBeUndefined();
});

it.each([
  ['india', 'Asia/Kolkata'],
  ['abu dhabi', 'Asia/Dubai'],
  ['buenos aires', 'America/Argentina/Buenos_Aires'],
])('finds the time zone of "%s"', (query, timeZone) => {
  expect(searchTimeZones(query)).toContain(timeZone);
});
