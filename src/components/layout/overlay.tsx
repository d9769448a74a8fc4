import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, View } from 'react-native';

import { ToastHost } from '../ui/toast';
import { DirectionRoot } from './direction-root';
import { useModalQueue } from './modal-queue';

interface OverlayLock {
  isContentHidden: boolean;
  /** Drawn above an open overlay, whose window the root view cannot cover. */
  lockScreen: ReactNode;
}

export const OverlayLockContext = createContext<OverlayLock>({
  isContentHidden: false,
  lockScreen: null,
});

interface OverlayProps {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

type Layers = Record<string, OverlayProps>;
type UpdateLayers = (update: (layers: Layers) => Layers) => void;

const UpdateLayersContext = createContext<UpdateLayers | null>(null);

/**
 * Covers the screen for as long as it is mounted. An overlay inside another is drawn in the outer
 * one's `Modal`: on iOS, unmounting two nested modals together leaves one that blocks all touches.
 *
 * The `children` of an inner overlay therefore see only the contexts above the outermost one, and
 * update one commit late, so they must hold the state of their own text inputs.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const updateLayers = use(UpdateLayersContext);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return updateLayers ? (
    <InnerOverlay layer={props} updateLayers={updateLayers} />
  ) : (
    <OuterOverlay {...props} />
  );
}

function InnerOverlay(props: { layer: OverlayProps; updateLayers: UpdateLayers }): null {
  const { layer, updateLayers } = props;
  const id = useId();
  useLayoutEffect(() => {
    updateLayers((layers) => ({ ...layers, [id]: layer }));
  }, [id, layer, updateLayers]);
  useLayoutEffect(
    () => () => updateLayers(({ [id]: _removedLayer, ...layers }) => layers),
    [id, updateLayers],
  );
  return null;
}

function OuterOverlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { isContentHidden, lockScreen } = use(OverlayLockContext);
  const [layers, updateLayers] = useState<Layers>({});
  if (!useModalQueue(isContentHidden)) return null;

  const layerEntries = Object.entries(layers);
  const topLayer = layerEntries.at(-1)?.[1];

  function closeTopLayer(): void {
    if (!isContentHidden) (topLayer?.onClose ?? onClose)();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={closeTopLayer}
    >
      <DirectionRoot>
        <View
          aria-hidden={isContentHidden}
          collapsable={false}
          onAccessibilityEscape={closeTopLayer}
          style={{ flex: 1, opacity: isContentHidden ? 0 : 1 }}
        >
          <UpdateLayersContext value={updateLayers}>
            <View aria-hidden={topLayer !== undefined} collapsable={false} className="flex-1">
              {children}
            </View>
            {layerEntries.map(([id, layer]) => (
              <View
                key={id}
                role="dialog"
                aria-label={layer.label}
                aria-hidden={layer !== topLayer}
                collapsable={false}
                className="absolute inset-0"
              >
                {layer.children}
              </View>
            ))}
          </UpdateLayersContext>
          <ToastHost />
        </View>
        {lockScreen}
      </DirectionRoot>
    </Modal>
  );
}
