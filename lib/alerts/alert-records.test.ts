import { parseInstant } from '@/test/fixtures';

import { listDeliveredRecords } from './alert-records';

const record = {
  id: 'reminder_2027-01-23_2027-01-23_07:00',
  firesAt: parseInstant('2027-01-23 07:00', 'Asia/Dubai'),
};

function listDeliveredIds(wallClock, timeZone, pendingRecords = []) {
  const pendingAlerts = new Map(pendingRecords.map((pending) => [pending.id, pending]));
  const context = { now: parseInstant(wallClock, timeZone), timeZone, pendingAlerts };
  return listDeliveredRecords([record], context).map(({ id }) => id);
}

it('counts an alert that iOS showed early after eastward travel', () => {
  expect(listDeliveredIds('2027-01-23 07:05', 'Asia/Kolkata')).toEqual([record.id]);
});

it('does not count an alert that iOS still holds after westward travel', () => {
  expect(listDeliveredIds('2027-01-23 05:00', 'Europe/London', [record])).toEqual([]);
});

it('does not count a future alert that the system has lost', () => {
  expect(listDeliveredIds('2027-01-22 07:00', 'Asia/Dubai')).toEqual([]);
});

it('drops a record after its retention period', () => {
  expect(listDeliveredIds('2027-02-07 07:00', 'Asia/Dubai')).toEqual([]);
});
