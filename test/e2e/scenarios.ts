// Every screen, sheet, dialog and state. `run` reaches the state and waits for its evidence.
import backupV1 from '../formats/backup-v1.json';

const waitForMessage =
  (key) =>
  ({ waitForText, t }) =>
    waitForText(t(key));

/** Presses the controls with the given message keys in order, then waits for the last message. */
function pressControls(...keys) {
  return async ({ press, waitForText, t }) => {
    for (const key of keys.slice(0, -1)) await press(t(key));
    await waitForText(t(keys.at(-1)));
  };
}

function enterQuery(query, expectedKey) {
  return async ({ enterText, waitForText, t }) => {
    await enterText(t('search.placeholder'), query);
    await waitForText(t(expectedKey));
  };
}

function restoreFile(content, expectedKey) {
  return async ({ chooseFile, waitForText, t }) => {
    await chooseFile(t('backup.restoreTitle'), content);
    await waitForText(t(expectedKey, { count: backupV1.reminders.length }));
  };
}

const EDITOR = '/reminder/new?date=2027-01-23';
const SAMPLE_REMINDER = '/reminder/00000000-0000-4000-8000-000000000001';

// prettier-ignore
export const SCENARIOS = [
  ['today-first-run', '/', {}, waitForMessage('welcome.setLocation')],
  ['today-abroad', '/', { town: 'London', reminders: 4 }, waitForMessage('day.reminders')],
  ['today-polar', '/', { town: 'polar' }, waitForMessage('day.polarTitle')],
  ['today-missing-record', '/', { town: 'Kochi', fault: 'record' }, waitForMessage('day.missingTitle')],
  ['today-out-of-range', '/', { town: 'Kochi', now: '2060-01-01T00:00:00Z' }, waitForMessage('day.clockTitle')],
  ['today-swiped', '/', { town: 'Thiruvananthapuram' }, async ({ page, names, swipeLeft, waitForText }) => {
    await swipeLeft(page.getByTestId('hero'));
    await waitForText(`${names.meMonths[9]} 1`);
  }],
  ['day-two-stars', '/day/2027-01-23', {}, waitForMessage('day.title')],
  ['day-long-names', '/day/2041-11-16', {}, waitForMessage('event.expected')],
  ['day-malformed', '/day/2027-13-45', {}, waitForMessage('day.invalidTitle')],
  ['day-out-of-range', '/day/1999-01-01', {}, waitForMessage('day.outOfRangeTitle')],
  ['month', '/month', { reminders: 4 }, waitForMessage('day.reminders')],
  ['month-long-names', '/month', { now: '2027-08-15T05:30:00Z', reminders: 50 }, waitForMessage('day.reminders')],
  ['month-swiped', '/month', {}, async ({ page, names, swipeLeft, waitForText }) => {
    await swipeLeft(page.getByTestId('month-cell').nth(8));
    await waitForText(`${names.months[1]} 2027`);
  }],
  ['month-picker', '/month', {}, async ({ names, press, waitForText, t }) => {
    await press(`${names.months[0]} 2027`);
    await waitForText(t('month.choose'));
  }],
  ['search', '/search', {}, waitForMessage('event.all')],
  ['search-results', '/search', {}, enterQuery('onam', 'search.showEarlier')],
  ['search-last-result', '/search', {}, async ({ names, enterText, scrollToText, t }) => {
    await enterText(t('search.placeholder'), 'vishu');
    await scrollToText(`${names.months[3]} 2050`);
  }],
  ['search-date', '/search', {}, enterQuery('kanni 1', 'search.typedDate')],
  ['search-nonexistent-date', '/search', {}, enterQuery('31/2/2027', 'search.nonexistentTitle')],
  ['search-empty', '/search', {}, enterQuery('zzzq', 'search.emptyTitle')],
  ['reminders-empty', '/reminders', {}, waitForMessage('reminders.emptyTitle')],
  ['reminders', '/reminders', { reminders: 4 }, waitForMessage('reminders.all')],
  ['reminders-alerts-off', '/reminders', { reminders: 4, alerts: 'denied' }, waitForMessage('reminders.alertsOff')],
  ['reminders-swipe-delete', '/reminders', { reminders: 4 }, async ({ page, swipeLeft, waitForText, t }) => {
    await swipeLeft(page.getByRole('button', { name: t('reminderType.event') }));
    await waitForText(t('reminders.deleteTitle'));
  }],
  ['editor', EDITOR, { town: 'Dubai' }, pressControls('occasion.pirannal', 'editor.moreOptions', 'editor.dateBasis')],
  ['editor-thidhi', `${EDITOR}&type=thidhi`, {}, pressControls('occasion.sraddham', 'finder.openForDeath')],
  ['editor-title-error', `${EDITOR}&type=gregorian`, {}, pressControls('editor.save', 'editor.titleRequired')],
  ['editor-no-occurrence', `${EDITOR}&type=meDate`, {}, async ({ selectOption, waitForText, t }) => {
    await selectOption(t('date.day'), '32');
    await waitForText(t('reminders.noOccurrence'));
  }],
  ['editor-event-sheet', `${EDITOR}&type=event`, {}, pressControls('reminderType.event', 'rule.njattuvela')],
  ['editor-time-sheet', EDITOR, {}, pressControls('editor.alertTime', 'time.minute')],
  ['editor-finder', EDITOR, {}, pressControls('finder.openForBirth', 'finder.chooseCandidate')],
  ['editor-finder-time', EDITOR, {}, pressControls('finder.openForBirth', 'finder.isTimeKnown', 'finder.confirmCandidate')],
  ['editor-discard', EDITOR, {}, pressControls('repeat.once', 'common.close', 'editor.discardTitle')],
  ['editor-existing', SAMPLE_REMINDER, { reminders: 4 }, waitForMessage('editor.delete')],
  ['editor-missing', '/reminder/unknown', {}, waitForMessage('reminders.missingTitle')],
  ['editor-limit', EDITOR, { reminders: 500 }, waitForMessage('reminders.limitTitle')],
  ['location', '/location', {}, waitForMessage('region.gulf')],
  ['location-denied', '/location', { position: 'denied' }, pressControls('location.usePosition', 'positionFailure.denied')],
  ['location-blocked', '/location', { position: 'blocked' }, pressControls('location.usePosition', 'positionFailure.blocked')],
  ['location-services-off', '/location', { position: 'servicesOff' }, pressControls('location.usePosition', 'positionFailure.servicesOff')],
  ['location-locating', '/location', { position: 'timedOut' }, pressControls('location.usePosition', 'location.locating')],
  ['location-coordinates', '/location', {}, pressControls('location.coordinates', 'location.useCoordinates', 'location.timeZone')],
  ['location-zones', '/location', {}, async ({ press, waitForText, t }) => {
    await press(t('location.coordinates'));
    await press(t('location.timeZone'));
    await waitForText('Asia / Dubai');
  }],
  ['settings', '/settings', { town: 'Thiruvananthapuram' }, waitForMessage('alertCheck.granted')],
  ['settings-language', '/settings', {}, async ({ press, page, t }) => {
    await press(t('settings.language'));
    await page.getByRole('radio', { name: 'English' }).waitFor();
  }],
  ['settings-theme', '/settings', {}, pressControls('settings.theme', 'theme.system')],
  ['settings-hijri', '/settings', {}, async ({ press, waitForText, t }) => {
    await press(t('settings.hijriOffset'));
    await waitForText('+2');
  }],
  ['settings-alert-time', '/settings', {}, pressControls('settings.defaultAlertTime', 'time.minute')],
  ['check-alerts', '/check-alerts', { reminders: 4 }, pressControls('alertCheck.sendTest', 'alertCheck.testSent')],
  ['check-alerts-denied', '/check-alerts', { alerts: 'denied' }, pressControls('alertCheck.sendTest', 'alertCheck.testDenied')],
  ['backup-preview', '/backup', {}, restoreFile(JSON.stringify(backupV1), 'backup.previewTitle')],
  ['backup-rejected', '/backup', {}, restoreFile('not a backup', 'backupError.notABackup')],
  ['widget', '/widget', {}, waitForMessage('widget.steps')],
  ['about', '/about', {}, waitForMessage('about.privacyTitle')],
  ['not-found', '/no/such/page', {}, waitForMessage('failure.notFoundTitle')],
  ['failure-load', '/', { fault: 'load' }, waitForMessage('failure.loadTitle')],
  ['failure-save', '/reminders', { reminders: 4, fault: 'save' }, waitForMessage('failure.save')],
  ['failure-alerts', '/reminders', { reminders: 4, fault: 'alerts' }, waitForMessage('failure.alerts')],
  ['failure-unreadable', '/settings', { fault: 'unreadable' }, waitForMessage('failure.unreadable_one')],
  ['failure-crash', '/', { fault: 'crash' }, waitForMessage('failure.crashTitle')],
].map(([name, path, options, run]) => ({ name, path, options, run }));
