import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Text, TextInput, View } from 'react-native';

import { Overlay, OverlayLockContext } from './overlay';

function LabelledOverlay(props: { label: string; onClose?(): void; children?: ReactNode }) {
  return (
    <Overlay label={props.label} onClose={props.onClose ?? jest.fn()}>
      <Text>{props.label}</Text>
      {props.children}
    </Overlay>
  );
}

function NestedOverlays({ onCloseOuter = jest.fn(), onCloseInner = jest.fn() }) {
  return (
    <LabelledOverlay label="Outer" onClose={onCloseOuter}>
      <LabelledOverlay label="Inner" onClose={onCloseInner} />
    </LabelledOverlay>
  );
}

function LockedOverlay({ isLocked }: { isLocked: boolean }) {
  const lockScreen = isLocked && <Text>Locked</Text>;
  return (
    <OverlayLockContext value={{ isContentHidden: isLocked, lockScreen }}>
      <LabelledOverlay label="Form">
        <TextInput aria-label="Name" />
      </LabelledOverlay>
    </OverlayLockContext>
  );
}

it('draws nested overlays in one modal', async () => {
  render(<NestedOverlays />);

  await screen.findByText('Inner');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('hides the outer overlay from screen readers while an inner one is open', async () => {
  render(<NestedOverlays />);

  await screen.findByText('Inner');
  expect(screen.queryByText('Outer')).toBeNull();
});

it('closes only the top overlay on Android back', async () => {
  const handlers = { onCloseOuter: jest.fn(), onCloseInner: jest.fn() };
  render(<NestedOverlays {...handlers} />);

  fireEvent(await screen.findByText('Inner'), 'requestClose');

  expect(handlers.onCloseInner).toHaveBeenCalledTimes(1);
  expect(handlers.onCloseOuter).not.toHaveBeenCalled();
});

it('presents a replacement overlay after the dismissal, not in the same commit', async () => {
  render(<LabelledOverlay key="menu" label="Menu" />, { wrapper: View });
  await screen.findByText('Menu');

  screen.rerender(<LabelledOverlay key="void" label="Void" />);

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(await screen.findByText('Void')).toBeVisible();
});

it('presents one of two sibling overlays at a time', async () => {
  render(
    <>
      <LabelledOverlay label="First" />
      <LabelledOverlay label="Second" />
    </>,
  );

  await screen.findByText('First');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('replaces the content of an open overlay with the lock screen', async () => {
  render(<LockedOverlay isLocked={false} />);
  await screen.findByText('Form');

  screen.rerender(<LockedOverlay isLocked />);

  expect(screen.getByText('Locked')).toBeVisible();
  expect(screen.queryByText('Form')).toBeNull();
});

it('keeps the content of an open overlay mounted while the app is locked', async () => {
  render(<LockedOverlay isLocked={false} />);
  const input = await screen.findByLabelText('Name');

  screen.rerender(<LockedOverlay isLocked />);
  screen.rerender(<LockedOverlay isLocked={false} />);

  expect(screen.getByLabelText('Name') === input).toBe(true);
});
