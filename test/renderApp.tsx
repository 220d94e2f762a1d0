import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createScenario } from './scenario';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const FRAME_DURATION_MS = 16;
const FRAME_COUNT = 4;

/** Runs `action` and then a few frames of fake time, with all due promises. */
export async function advanceFrames(action = () => {}) {
  await act(async () => {
    action();
  });
  for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
}

/** Starts the whole app on `phone`, signed in or not. */
export async function launchApp(phone) {
  render(<App services={phone.createServices()} initialMetrics={METRICS} />);
  await advanceFrames();
}

/** Kills the app, so that no clean-up reaches the storage, and starts it again. */
export async function restartApp(phone) {
  const storedEntries = new Map(phone.storage.entries);
  await advanceFrames(screen.unmount);
  phone.storage.entries = storedEntries;
  await launchApp(phone);
}

/** Starts the app for a signed-in user; takes the options of createScenario. */
export async function renderApp(options) {
  const scenario = await createScenario(options);
  await launchApp(scenario.phone);
  return scenario;
}

/** A sheet or an editor is last in the tree, after the screen that it covers. */
function pressByRole(role, name) {
  const element = screen.getAllByRole(role, { name }).at(-1);
  return advanceFrames(() => fireEvent.press(element));
}

export const pressButton = name => pressByRole('button', name);
export const selectOption = name => pressByRole('radio', name);
export const openTab = name => pressByRole('tab', name);

export function getField(label) {
  return screen.getAllByLabelText(label).at(-1);
}

export function typeText(label, text) {
  const field = getField(label);
  return advanceFrames(() => fireEvent.changeText(field, text));
}
