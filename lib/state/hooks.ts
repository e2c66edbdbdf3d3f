import { createContext, use, useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Calendar } from '@/lib/calendar/calendar';
import { getLocale, type Locale } from '@/lib/i18n/locale';
import type { AgendaSource } from '@/lib/reminders/agenda';
import type { Services } from '@/lib/services/services';
import type { Settings } from '@/lib/settings/settings';
import { clampDate, type IsoDate } from '@/lib/time/iso-date';
import type { DeviceTime } from '@/lib/time/zoned-time';

import type { AppRuntime } from './runtime';
import { updateSettings } from './settings-slice';
import type { AppStore, RootState } from './store';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useCalendar(): Calendar {
  return useRuntime().calendar;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector((state) => state.settings[name]);
}

/** Returns a setting and its setter, in the manner of `useState`. */
export function useSettingState<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  return [useSetting(name), (value) => dispatch(updateSettings({ [name]: value }))];
}

export function useLocale(): Locale {
  return getLocale(useSetting('labelLanguage'));
}

export function useDeviceTime(): DeviceTime {
  return useAppSelector((state) => state.session.deviceTime);
}

/** The reminders are deferred, so that a save does not wait for every list to find its dates. */
export function useAgendaSource(): AgendaSource {
  const calendar = useCalendar();
  const place = useSetting('place');
  const reminders = useDeferredValue(useAppSelector((state) => state.reminders));
  return { calendar, place, reminders };
}

export function useToday(): IsoDate {
  return useDeviceTime().today;
}

/** Returns today, or the nearest date of the calendar when today is outside it. */
export function useHomeDate(): IsoDate {
  return clampDate(useToday(), useCalendar());
}
