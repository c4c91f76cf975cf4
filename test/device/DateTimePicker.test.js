import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { nativeModules } from '../fakes/nativeModules';
import DateTimePicker from '../../src/device/DateTimePicker';

const { open } = nativeModules.RNCDatePicker;
const VALUE = new Date(2026, 4, 1, 7, 30);
const CHOSEN_DATE = new Date(2026, 3, 28, 7, 30);

const createPicker = props => (
  <DateTimePicker testID="picker" mode="date" value={VALUE} {...props} />
);

const renderPicker = async props => {
  render(createPicker(props));
  await act(async () => {});
};

const defineIosTests = () => {
  test('reports the date on the wheel', async () => {
    const onChange = jest.fn();
    await renderPicker({ onChange });
    fireEvent(screen.getByTestId('picker'), 'change', {
      nativeEvent: { timestamp: CHOSEN_DATE.getTime() },
    });
    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test("shows a wheel in the app's language", async () => {
    await renderPicker({ locale: 'es' });
    expect(screen.getByTestId('picker').props).toMatchObject({
      displayIOS: 'spinner',
      locale: 'es',
    });
  });
};

const defineAndroidTests = () => {
  test("reports the dialog's date", async () => {
    const onChange = jest.fn();
    const timestamp = CHOSEN_DATE.getTime();
    open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    await renderPicker({ onChange });
    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test.each([
    ['canceled', async () => ({ action: 'dismissedAction' })],
    ['failed', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('a %s dialog is dismissed without a change', async (_, openDialog) => {
    const props = { onChange: jest.fn(), onDismiss: jest.fn() };
    open.mockImplementation(openDialog);
    await renderPicker(props);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('new callbacks do not reset the open dialog', async () => {
    open.mockReturnValue(new Promise(() => {}));
    await renderPicker({ onChange: jest.fn() });
    screen.rerender(createPicker({ onChange: jest.fn() }));
    expect(open).toHaveBeenCalledTimes(1);
  });
};

// The library has a view on iOS and a dialog on Android.
Platform.select({ ios: defineIosTests, android: defineAndroidTests })();
