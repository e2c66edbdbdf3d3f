// The storage format. Each reminder has its own key, so one unreadable value affects no other.
import { z } from 'zod';

import { alertRecordSchema, type AlertRecord } from '@/lib/alerts/alert-records';
import { reminderSchema, type Reminder } from '@/lib/reminders/reminder';
import type { StorageEntry } from '@/lib/services/services';
import { settingsSchema, type Settings } from '@/lib/settings/settings';
import { parseJson } from '@/lib/text/parse-json';

export interface StoredState {
  settings: Settings;
  reminders: Reminder[];
  alertRecords: AlertRecord[];
}

export interface DecodedState extends StoredState {
  /** The keys whose value is wholly or partly invalid, or has an unknown version. */
  unreadableKeys: string[];
}

const STORAGE_VERSION = 1;
const SETTINGS_KEY = 'settings';
const ALERT_RECORDS_KEY = 'alert-records';
const REMINDER_KEY_PREFIX = 'reminder:';

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export function isStateKey(key: string): boolean {
  return key === SETTINGS_KEY || key === ALERT_RECORDS_KEY || key.startsWith(REMINDER_KEY_PREFIX);
}

export function mapValuesByKey(state: StoredState): Map<string, unknown> {
  return new Map<string, unknown>([
    [SETTINGS_KEY, state.settings],
    [ALERT_RECORDS_KEY, state.alertRecords],
    ...state.reminders.map((reminder) => [REMINDER_KEY_PREFIX + reminder.id, reminder] as const),
  ]);
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Keeps each valid field of `data`, and uses the default for each missing or invalid one. */
function decodeSettings(data: unknown, defaults: Settings) {
  const storedFields = z.looseObject({}).safeParse(data).data;
  const fields = { ...defaults, ...storedFields };
  const issues = settingsSchema.safeParse(fields).error?.issues ?? [];
  const validEntries = Object.entries(fields).filter(
    ([name]) => !issues.some(({ path }) => path[0] === name),
  );
  return {
    settings: settingsSchema.parse({ ...defaults, ...Object.fromEntries(validEntries) }),
    isValid: storedFields !== undefined && issues.length === 0,
  };
}

export function decodeState(entries: StorageEntry[], defaultSettings: Settings): DecodedState {
  const state: DecodedState = {
    settings: defaultSettings,
    reminders: [],
    alertRecords: [],
    unreadableKeys: [],
  };

  for (const [key, text] of entries) {
    const data = envelopeSchema.safeParse(parseJson(text)).data?.data;
    if (key === SETTINGS_KEY) {
      const { settings, isValid } = decodeSettings(data, defaultSettings);
      state.settings = settings;
      if (!isValid) state.unreadableKeys.push(key);
    } else if (key === ALERT_RECORDS_KEY) {
      // These hold no user input, and the next synchronisation rebuilds them.
      state.alertRecords = z.array(alertRecordSchema).safeParse(data).data ?? [];
    } else {
      const reminder = reminderSchema.safeParse(data).data;
      if (reminder && key === REMINDER_KEY_PREFIX + reminder.id) state.reminders.push(reminder);
      else state.unreadableKeys.push(key);
    }
  }
  return state;
}
