// NativeWind's Babel preset makes JSX and createElement import react-native, which Node tests
// cannot load.
import type { ElementType, ReactElement } from 'react';
import { jsx } from 'react/jsx-runtime';

import type { DatePickerProps, DocumentPreviewProps } from '@/services/types';

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'select', '2027-01-31')`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return jsx('View' as ElementType, { ...props, testID: 'date-picker' });
}

/** Read the document with `screen.getByTestId('document-preview').props.html`. */
export function FakeDocumentPreview(props: DocumentPreviewProps): ReactElement {
  return jsx('View' as ElementType, { ...props, testID: 'document-preview' });
}
