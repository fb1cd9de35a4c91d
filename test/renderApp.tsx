import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { App } from '../App';
import { createOnboardedContext } from './context';

/** Runs pending promises, and the timers of overlays and navigation. */
export async function flushUpdates() {
  // Each pass renders state updates, whose effects can start further timers.
  for (let pass = 0; pass < 3; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

/** Renders the app on `services` as they are, with fake timers. */
export async function launchApp(services) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

/** Renders the onboarded app after `seed(context)`, and returns its fake services. */
export async function renderApp(seed) {
  const context = await createOnboardedContext();
  await seed?.(context);
  return launchApp(context.services);
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Presses the control whose accessibility label matches, and flushes updates. */
export async function press(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await flushUpdates();
}

export async function pressInDialog(label) {
  fireEvent.press(
    within(await screen.findByTestId('confirmDialog')).getByLabelText(label),
  );
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
