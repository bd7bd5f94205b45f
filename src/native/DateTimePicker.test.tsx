import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: (props: unknown) => mockOpenDialog(props) },
}));

const NIGHT_APPEARANCE = {
  isDark: true,
  textColor: '#ff0000',
  backgroundColor: '#2e0000',
  accentColor: '#ff0000',
};

async function renderControl(kind: 'date' | 'time', value: string) {
  const onChange = jest.fn();
  await render(
    <DateTimePicker
      kind={kind}
      value={value}
      onChange={onChange}
      accessibilityLabel="Start"
      appearance={NIGHT_APPEARANCE}
    />,
  );
  return { onChange };
}

/** Resolves to the props that the platform's picker received. */
async function openPicker() {
  await fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return Platform.OS === 'ios'
    ? screen.getByTestId('iosPicker').props
    : mockOpenDialog.mock.lastCall[0];
}

describe('DateTimePicker', () => {
  it.each([
    ['date', '2027-09-21', '21 Sep 2027'],
    ['time', '06:05', '06:05'],
  ] as const)('draws the %s in the color of the theme', async (kind, value, expectedText) => {
    await renderControl(kind, value);

    expect(screen.getByText(expectedText)).toHaveStyle({ color: '#ff0000' });
  });

  it("opens on its value, whatever the phone's time zone", async () => {
    await renderControl('time', '02:30');

    expect(await openPicker()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30:00Z'),
    });
  });

  it.each([
    ['date', '2027-06-21', '2027-12-31'],
    ['time', '06:05', '23:59'],
  ] as const)('reports a picked %s', async (kind, value, expectedValue) => {
    const { onChange } = await renderControl(kind, value);
    const { onValueChange } = await openPicker();

    onValueChange({}, new Date('2027-12-31T23:59:00Z'));

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  if (Platform.OS === 'ios') {
    it('closes on Done', async () => {
      await renderControl('time', '06:05');
      await openPicker();

      await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(screen.queryByTestId('iosPicker')).not.toBeOnTheScreen();
    });
  }
});
