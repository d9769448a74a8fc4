import { createElement, type ReactElement } from 'react';

import type { DatePickerProps, DocumentPreviewProps } from '@/services/types';

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'select', '2027-01-31')`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return createElement('View', { ...props, testID: 'date-picker' });
}

/** Read the document with `screen.getByTestId('document-preview').props.html`. */
export function FakeDocumentPreview(props: DocumentPreviewProps): ReactElement {
  return createElement('View', { ...props, testID: 'document-preview' });
}
