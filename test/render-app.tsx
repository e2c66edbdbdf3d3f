import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { RuntimeProvider } from '@/components/app/RuntimeProvider';

import { createTestServices } from './fixtures';

/** Runs `action`, then lets timers, sheets and the store's tasks finish. */
export async function actAndSettle(action = () => {}, durationMs = 500) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts a new process on the phone that `services` fakes, and renders the real routes. */
export async function launchApp(services, initialUrl = '/') {
  const processServices = { ...services };
  const wrapper = ({ children }) => (
    <RuntimeProvider services={processServices}>{children}</RuntimeProvider>
  );
  renderRouter('./app', { initialUrl, wrapper });
  await actAndSettle();
  return services;
}

export function renderApp(initialUrl, options) {
  return launchApp(createTestServices(options), initialUrl);
}

export function restartApp(services, initialUrl) {
  screen.unmount();
  return launchApp(services, initialUrl);
}

/** Acts on the last control with `label`, which is the one in an open sheet or dialog. */
function fireOnControl(label, eventName, ...eventArguments) {
  const control = screen.getAllByLabelText(label).at(-1);
  return actAndSettle(() => fireEvent(control, eventName, ...eventArguments));
}

export const pressControl = (label) => fireOnControl(label, 'press');
export const enterText = (label, text) => fireOnControl(label, 'changeText', text);

/** Chooses an option of the Android picker. */
export function selectOption(label, optionLabel) {
  const picker = screen.getAllByLabelText(label).findLast(({ props }) => props.items);
  const position = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (position < 0) throw new Error(`Picker "${label}" has no option "${optionLabel}"`);
  return actAndSettle(() => fireEvent(picker, 'select', { nativeEvent: { position } }));
}

export function expectText(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
