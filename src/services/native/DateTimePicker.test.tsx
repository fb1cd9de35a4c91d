import InlinePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const pickedDate = new Date(2027, 3, 12, 8, 30);

beforeEach(() => jest.clearAllMocks());

function createProps() {
  return {
    mode: 'time',
    value: new Date(2027, 3, 12, 19, 0),
    language: 'zh-Hant',
    isDark: true,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function renderPicker() {
  const props = createProps();
  const view = render(<DateTimePicker {...props} />);
  const entryPoint = isIos ? InlinePicker : DateTimePickerAndroid.open;
  const [libraryProps] = jest.mocked(entryPoint).mock.lastCall;
  return { props, view, libraryProps };
}

test('the picker starts with the given mode and value', () => {
  const { props, libraryProps } = renderPicker();
  expect(libraryProps).toMatchObject({ mode: 'time', value: props.value });
});

test('a picked value is reported', () => {
  const { props, libraryProps } = renderPicker();
  libraryProps.onValueChange({ nativeEvent: {} }, pickedDate);
  expect(props.onChange).toHaveBeenCalledWith(pickedDate);
});

test('a picked value closes only the Android dialog', () => {
  const { props, libraryProps } = renderPicker();
  libraryProps.onValueChange({ nativeEvent: {} }, pickedDate);
  expect(props.onClose).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

if (isIos) {
  test("the picker follows the app's language and theme", () => {
    expect(renderPicker().libraryProps).toMatchObject({
      locale: 'zh-Hant-TW',
      themeVariant: 'dark',
    });
  });
} else {
  test.each(['onDismiss', 'onError'])(
    '%s closes without a change',
    callbackName => {
      const { props, libraryProps } = renderPicker();
      libraryProps[callbackName]();
      expect(props.onClose).toHaveBeenCalledTimes(1);
      expect(props.onChange).not.toHaveBeenCalled();
    },
  );

  test('new props do not open the dialog again', () => {
    renderPicker().view.rerender(<DateTimePicker {...createProps()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a picked value reaches the latest callback', () => {
    const { view, libraryProps } = renderPicker();
    const latestProps = createProps();
    view.rerender(<DateTimePicker {...latestProps} />);
    libraryProps.onValueChange({ nativeEvent: {} }, pickedDate);
    expect(latestProps.onChange).toHaveBeenCalledWith(pickedDate);
  });

  test('unmounting dismisses the dialog', () => {
    renderPicker().view.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
