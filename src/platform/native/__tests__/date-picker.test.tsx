import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton } from '../../../../dev/testing/user-actions';
import { createI18n } from '../../../app/i18n';
import { DatePicker } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

async function openPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DatePicker
        visible
        title="Day off"
        value="2027-07-01"
        minimumDate="2027-06-15"
        {...callbacks}
      />
    </I18nextProvider>,
  );
  await advanceTime(1000);
  return callbacks;
}

function getNativeProps() {
  return isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByLabelText('Day off').props;
}

async function pickDate(date) {
  if (isAndroid) {
    getNativeProps().onValueChange({}, date);
  } else {
    fireEvent(screen.getByLabelText('Day off'), 'valueChange', {}, date);
    await pressButton('Confirm');
  }
}

test.each([
  [0, 0],
  [23, 30],
])('14 July picked at %i:%i on the phone is 14 July', async (hour, minute) => {
  const { onSelect } = await openPicker();

  await pickDate(new Date(2027, 6, 14, hour, minute));

  expect(onSelect).toHaveBeenCalledWith('2027-07-14');
});

test('the minimum date starts at midnight on the phone', async () => {
  await openPicker();

  expect(getNativeProps().minimumDate).toEqual(new Date(2027, 5, 15));
});

test('a dismissal selects nothing', async () => {
  const { onSelect, onClose } = await openPicker();

  await (isAndroid ? getNativeProps().onDismiss() : pressButton('Close'));

  expect(onClose).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
