import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../../src/components/common/NativeDateTimePicker';
import { getInstant } from '../helpers/appClock';
import { describeOnPlatform } from '../helpers/describeOnPlatform';
import { renderApp } from '../helpers/renderApp';
import { getButtonNames } from '../helpers/screenQueries';
import { openTab, pressButton, selectOption } from '../helpers/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTED_DATE = new Date(getInstant('23:15'));

beforeEach(async () => {
  DateTimePickerAndroid.open.mockClear();
  await renderApp({
    configureServices: (services) => (services.DateTimePicker = NativeDateTimePicker),
  });
  await openTab('Settings');
  await pressButton('Start');
});

describeOnPlatform('android', () => {
  it('saves the time that the system dialog confirms', async () => {
    await act(async () =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE),
    );
    expect(getButtonNames('Start')).toEqual(['Start, 23:15']);
  });

  it('does not reopen the dialog on a re-render', async () => {
    await selectOption('15 min');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('opens again after a dismissal', async () => {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss());
    await pressButton('Start');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });
});

describeOnPlatform('ios', () => {
  it.each([
    ['Done', 'Start, 23:15'],
    ['Cancel', 'Start, 22:00'],
  ])('after a spin and "%s" shows "%s"', async (buttonName, expectedName) => {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_DATE);
    await pressButton(buttonName);
    expect(getButtonNames('Start')).toEqual([expectedName]);
  });
});
