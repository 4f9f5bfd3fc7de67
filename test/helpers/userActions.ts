import { act, fireEvent, screen } from '@testing-library/react-native';

import { getInstant, waitForIdle } from './appClock';
import { getControl } from './screenQueries';

async function pressControl(role, name) {
  await act(async () => fireEvent.press(getControl(role, name)));
  await waitForIdle();
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const toggleSwitch = (name) => pressControl('switch', name);
export const openTab = (name) => pressControl('tab', name);

/** Taps with touch coordinates, always at the same position, as the two taps of a double tap do. */
export async function tapAtFixedPosition(role, name) {
  const control = getControl(role, name);
  const event = { nativeEvent: { timestamp: performance.now(), pageX: 200, pageY: 600 } };
  await act(async () =>
    ['pressIn', 'pressOut', 'press'].forEach((type) => fireEvent(control, type, event)),
  );
  await waitForIdle();
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the picker of the row `name` and confirms the local time `time`. */
export async function pickDateTime(name, time) {
  await pressButton(name);
  await act(async () =>
    fireEvent(screen.getByTestId('picker'), 'confirm', new Date(getInstant(time))),
  );
  await waitForIdle();
}

export async function openAreaForm(pointName) {
  await openTab('Body Map');
  await pressButton(pointName);
  await pressButton('Log new area');
}

export async function logArea(pointName, severityLabel) {
  await openAreaForm(pointName);
  await selectOption(severityLabel);
  await pressButton('Save');
}

export async function openSkinLog() {
  await openTab('History');
  await selectOption('Skin');
}

export async function openAreaDetail(pointName) {
  await openSkinLog();
  await pressButton(pointName);
}

export async function deleteAllData(confirmation = 'DELETE') {
  await openTab('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', confirmation);
  await pressButton('Delete everything');
}

export async function sendNotificationResponse({ notificationCenter }, response) {
  await act(async () => notificationCenter.sendResponse(response));
  await waitForIdle();
}
