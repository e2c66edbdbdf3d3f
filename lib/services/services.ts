import type { AlertScheduler } from '@/lib/alerts/alert-scheduler';
import type { Calendar } from '@/lib/calendar/calendar';
import type { AdProvider } from '@/lib/exit/exit-rule';
import type { Language } from '@/lib/i18n/language';
import type { PositionProvider } from '@/lib/places/request-position';
import type { BackupFile } from '@/lib/reminders/backup';
import type { ThemePreference } from '@/lib/settings/settings';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';

type Unsubscribe = () => void;

export interface Clock {
  getNow(): number;
  /** Returns the device's current IANA zone. */
  getTimeZone(): string;
}

export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Omits the keys that have no value. */
  readEntries(keys: string[]): Promise<StorageEntry[]>;
  writeEntries(entries: StorageEntry[]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
}

/** The app's lifecycle and its place in the operating system. */
export interface AppHost {
  getLanguage(): Language;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** While subscribed, `listener` replaces the default action of the hardware back button. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
  /** Themes the system's own controls, such as pickers and the keyboard. */
  setColorScheme(theme: ThemePreference): void;
  hideSplash(): void;
  openSystemSettings(): void;
  exitApp(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<BackupFile | null>;
}

export interface WidgetPublisher {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

/** Everything that the app needs from its environment. An entry point supplies it. */
export interface Services {
  adProvider?: AdProvider;
  alertScheduler: AlertScheduler;
  appHost: AppHost;
  clock: Clock;
  createUuid(): string;
  loadCalendar(): Calendar;
  positionProvider: PositionProvider;
  sharing: SharingService;
  storage: KeyValueStorage;
  widgetPublisher: WidgetPublisher;
}
