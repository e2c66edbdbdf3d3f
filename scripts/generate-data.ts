// Writes assets/data/days.json and events.json. With --check, fails if either file is outdated.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { validateCalendarData } from '@/lib/calendar/bundled-calendar';
import { createCalendar } from '@/lib/calendar/calendar';
import { groupByKey } from '@/lib/collections';
import { addMonths, isDateInRange, type DateRange } from '@/lib/time/iso-date';

import { computeDayRecords } from './data/day-records';
import { computeEvents } from './data/events/compute-events';
import { EVENT_OVERRIDES } from './data/events/overrides';
import { ALL_SERIES } from './data/events/series';

const DATA_RANGE: DateRange = { firstDate: '2015-01-01', lastDate: '2050-12-31' };

/** An event near either end of the range can depend on days outside it. */
const PADDING_MONTH_COUNT = 6;

function computeCalendarData() {
  const paddedDays = computeDayRecords({
    firstDate: addMonths(DATA_RANGE.firstDate, -PADDING_MONTH_COUNT),
    lastDate: addMonths(DATA_RANGE.lastDate, PADDING_MONTH_COUNT),
  });
  const paddedCalendar = createCalendar({ days: paddedDays, events: [] });
  const events = computeEvents(paddedCalendar, ALL_SERIES, EVENT_OVERRIDES).filter(({ date }) =>
    isDateInRange(date, DATA_RANGE),
  );

  const eventsByDate = groupByKey(events, ({ date }) => date);
  const days = paddedDays
    .filter(({ gregorianDate }) => isDateInRange(gregorianDate, DATA_RANGE))
    .map((day) => ({
      ...day,
      eventIds: (eventsByDate.get(day.gregorianDate) ?? []).map(({ id }) => id),
    }));
  return { days, events };
}

function serializeRecords(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const data = computeCalendarData();
validateCalendarData(data);

for (const [name, records] of Object.entries(data)) {
  const path = `assets/data/${name}.json`;
  const content = serializeRecords(records);

  if (!options.check) {
    writeFileSync(path, content);
    console.log(`Wrote ${records.length} records to ${path}`);
  } else if (readFileSync(path, 'utf8') === content) {
    console.log(`${path} is current`);
  } else {
    console.error(`${path} is outdated: run "npm run generate:data"`);
    process.exitCode = 1;
  }
}
