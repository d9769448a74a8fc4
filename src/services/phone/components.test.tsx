import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { PhoneDatePicker } from './date-picker';
import { PhoneDocumentPreview } from './document-preview';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ bottom: 34 }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe('document preview', () => {
  function renderWebViewProps() {
    render(
      <PhoneDocumentPreview html="<head></head>" isInteractive accessibilityLabel="Invoice" />,
    );
    return screen.UNSAFE_getByType(WebView).props;
  }

  it('disables JavaScript', () => {
    expect(renderWebViewProps().javaScriptEnabled).toBe(false);
  });

  it('lays the document out at the width of A4', () => {
    expect(renderWebViewProps().source.html).toBe(
      '<head><meta name="viewport" content="width=794"></head>',
    );
  });

  it.each([
    ['about:blank', true],
    ['https://example.com', false],
    ['tel:+971501234567', false],
  ])('allows loading url=%s: %s', (url, expected) => {
    const { originWhitelist, onShouldStartLoadWithRequest } = renderWebViewProps();

    expect(originWhitelist).toEqual(['*']);
    expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});

describe('date picker', () => {
  const props = { value: '2027-01-10', locale: 'en', onSelect: jest.fn(), onDismiss: jest.fn() };
  const lateEvening = new Date(2027, 0, 31, 23, 30);

  if (Platform.OS === 'ios') {
    it('selects the local date on Done', () => {
      render(<PhoneDatePicker {...props} />);

      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, lateEvening);
      fireEvent.press(screen.getByText('Done'));

      expect(props.onSelect.mock.calls).toEqual([['2027-01-31']]);
    });

    it('selects minimumDate when the initial value is before it', () => {
      render(<PhoneDatePicker {...props} minimumDate="2027-02-01" />);

      fireEvent.press(screen.getByText('Done'));

      expect(props.onSelect).toHaveBeenCalledWith('2027-02-01');
    });
    return;
  }

  it('selects the local date from the dialog', () => {
    render(<PhoneDatePicker {...props} />);

    const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    options?.onValueChange?.({} as never, lateEvening);

    expect(props.onSelect).toHaveBeenCalledWith('2027-01-31');
  });

  it('opens the dialog once across renders', () => {
    render(<PhoneDatePicker {...props} />);

    screen.rerender(<PhoneDatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
