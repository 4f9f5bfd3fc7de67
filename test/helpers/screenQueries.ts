import { screen, within } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform, StyleSheet } from 'react-native';
import { Circle } from 'react-native-svg';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function getControl(role, name) {
  const isSelectableButton = Platform.OS === 'ios' && ['radio', 'tab'].includes(role);
  return screen.getByRole(isSelectableButton ? 'button' : role, { name });
}

export function isControlSelected(role, name) {
  const { checked, selected } = getControl(role, name).props.accessibilityState;
  return checked ?? selected;
}

/** The ring is one accessibility element, so its visible text is hidden from default queries. */
export function getRingText(text) {
  return within(screen.getByRole('timer')).getByText(text, INCLUDE_HIDDEN);
}

export function getRingAppearance() {
  const arc = screen.getByTestId('ring-arc', INCLUDE_HIDDEN);
  return {
    color: arc.findAllByType(Circle).at(-1).props.stroke,
    pulsePeriodMs: StyleSheet.flatten(arc.props.style).animationDuration,
  };
}

export function getMarkerColor(buttonName) {
  const marker = within(screen.getByRole('button', { name: buttonName })).getByTestId(
    'severity-marker',
  );
  return StyleSheet.flatten(marker.props.style).backgroundColor;
}

/** Omits the radios and tabs, which are selectable buttons on iOS. */
export function getButtonNames(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .filter((button) => button.props.accessibilityState.selected === undefined)
    .map((button) => button.props.accessibilityLabel);
}

export function getChartBarHeights() {
  return screen.getAllByTestId('chart-bar').map((bar) => bar.props.height);
}

export async function getScheduledTimes({ reminderScheduler }, pattern = 'HH:mm') {
  return (await reminderScheduler.getScheduled()).map(({ fireAt }) => format(fireAt, pattern));
}
