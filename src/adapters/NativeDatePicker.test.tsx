import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { NativeDatePicker } from '@/adapters/NativeDatePicker';

const INITIAL_DATE = new Date('2026-03-01T00:00:00Z');
const PICKED_DATE = new Date('2026-03-14T00:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

function renderPicker() {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      label="From"
      value={INITIAL_DATE}
      colorScheme="light"
      onChange={onChange}
      renderTrigger={(openDialog) => <Button title="Choose a date" onPress={openDialog} />}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it('reports the date picked in the inline control on iOS', () => {
  const onChange = renderPicker();

  fireEvent(screen.getByLabelText('From'), 'change', CHANGE_EVENT);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

it('reports the date picked in the dialog on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange?.(CHANGE_EVENT, PICKED_DATE));
  const onChange = renderPicker();

  fireEvent.press(screen.getByRole('button'));

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
