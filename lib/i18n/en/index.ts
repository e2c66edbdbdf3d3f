import { calendarMessages } from './calendar';
import { reminderMessages } from './reminders';
import { settingsMessages } from './settings';

export const englishMessages = { ...calendarMessages, ...reminderMessages, ...settingsMessages };
