import { calendarMessages } from './calendar';
import { reminderMessages } from './reminders';
import { settingsMessages } from './settings';

export const malayalamMessages = { ...calendarMessages, ...reminderMessages, ...settingsMessages };
