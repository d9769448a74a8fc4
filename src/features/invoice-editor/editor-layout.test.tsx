import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { TextProps } from '@/components/ui/text';
import { ToastHost } from '@/components/ui/toast';
import { ServicesContext } from '@/services/context';
import { SyncProvider } from '@/sync';
import { buildEditorDraft, buildLines } from '@test/editor-factories';
import { createFakeServices } from '@test/fakes';
import { buildBusiness } from '@test/sync/factories';

import { EditorLayout } from './editor-layout';
import { EditorProvider } from './editor-provider';

/** Every section and row shows text, so this records each of their renders. */
const mockRenderedTexts: unknown[] = [];

jest.mock('@/components/ui/text', () => {
  const { Text } = jest.requireActual('@/components/ui/text');
  return {
    Text: (props: TextProps) => {
      mockRenderedTexts.push(props.children);
      return <Text {...props} />;
    },
  };
});
jest.mock('expo-router', () => ({ useIsFocused: () => true, useNavigation: jest.fn() }));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

async function renderEditor(lineCount: number) {
  render(
    <ServicesContext value={createFakeServices()}>
      <SyncProvider>
        <EditorProvider
          business={buildBusiness()}
          initialDraft={buildEditorDraft({ lines: buildLines(lineCount) })}
          restoredWork={null}
          storageKey="invoice-editor/new"
        >
          <EditorLayout title="New invoice" />
        </EditorProvider>
        <ToastHost />
      </SyncProvider>
    </ServicesContext>,
  );
  await screen.findByText('Line 1');
}

async function recordRenderedTexts(performAction: () => void) {
  mockRenderedTexts.length = 0;
  await act(async () => performAction());
  return [...new Set(mockRenderedTexts)];
}

describe('an invoice of 100 lines', () => {
  beforeEach(async () => {
    await renderEditor(100);
    await act(async () => fireEvent.press(screen.getByText('Line 50')));
  });

  it('renders only the typed field and the line’s total on a keystroke', async () => {
    const texts = await recordRenderedTexts(() =>
      fireEvent.changeText(screen.getByLabelText('Quantity'), '3'),
    );

    expect(texts.sort()).toEqual(['AED 315.00', 'Amount with VAT', 'Quantity']);
  });

  it('renders only the edited row and the totals when the line is saved', async () => {
    fireEvent.changeText(screen.getByLabelText('Quantity'), '3');

    const texts = await recordRenderedTexts(() => fireEvent.press(screen.getByText('Done')));

    expect(texts.filter((text) => /^Line \d+$/.test(String(text)))).toEqual(['Line 50']);
    expect(texts).toContain('AED 21,105.00');
    for (const sectionText of ['New invoice', 'Full', 'Walk-in customer', 'Items', 'Dates']) {
      expect(texts).not.toContain(sectionText);
    }
  });
});

it('puts a removed line back at its index on Undo', async () => {
  await renderEditor(3);
  fireEvent.press(screen.getByText('Arrange'));
  fireEvent.press(screen.getByLabelText('Remove Line 2'));

  fireEvent.press(screen.getByText('Undo'));

  const titles = screen.getAllByText(/^Line \d$/).map((node) => node.props.children);
  expect(titles).toEqual(['Line 1', 'Line 2', 'Line 3']);
});
