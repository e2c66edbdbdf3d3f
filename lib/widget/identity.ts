// The native configuration imports this module, so it has no imports of its own.
export const URL_SCHEME = 'naalvazhi';
export const WIDGET_NAME = 'TodayWidget';
export const WIDGET_URL = `${URL_SCHEME}:///`;
