import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('../../hooks/useTranslator', () => ({ useTranslator: () => ({ language: 'tr' }) }));

const onChange = jest.fn();

function createPicker(props) {
  return (
    <NativeDatePicker
      label="Date"
      value="2020-05-04"
      initialDate="2027-03-22"
      onChange={onChange}
      {...props}
    />
  );
}

function pressField() {
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
}

afterEach(() => {
  jest.restoreAllMocks();
  onChange.mockClear();
});

describe('on iOS', () => {
  test('selects initialDate when an empty field is opened', () => {
    render(createPicker({ value: null }));

    pressField();

    expect(onChange).toHaveBeenCalledWith('2027-03-22');
  });

  test('reports the local date of the wheel', () => {
    render(createPicker());
    pressField();

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2019, 11, 31, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2019-12-31');
  });

  test('hides the wheel when the date is cleared', () => {
    render(createPicker());
    pressField();

    screen.rerender(createPicker({ value: null }));

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });
});

describe('on Android', () => {
  function openDialog(props) {
    jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    render(createPicker(props));
    pressField();
    return open.mock.calls[0][0];
  }

  test('leaves an empty field unchanged until the dialog is confirmed', () => {
    openDialog({ value: null });

    expect(onChange).not.toHaveBeenCalled();
  });

  test('reports the local date that is confirmed', () => {
    openDialog().onValueChange({}, new Date(2020, 0, 1, 0, 0));

    expect(onChange).toHaveBeenCalledWith('2020-01-01');
  });

  test('passes the limits and startOnYearSelection to the dialog', () => {
    const options = openDialog({
      minimumDate: '1950-01-01',
      maximumDate: '2027-03-22',
      startOnYearSelection: true,
    });

    expect(options).toMatchObject({
      minimumDate: new Date(1950, 0, 1, 12),
      maximumDate: new Date(2027, 2, 22, 12),
      startOnYearSelection: true,
    });
  });
});
