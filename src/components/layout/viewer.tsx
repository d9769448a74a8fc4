import { type ReactNode, use } from 'react';
import { Modal, View } from 'react-native';

import { ToastHost } from '../ui/toast';
import { DirectionRoot } from './direction-root';
import { Header } from './header';
import { ScreenFooter } from './screen';
import { SheetsHiddenContext } from './sheet';

interface ViewerProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** Shows a document or photo full screen, for as long as it is mounted. */
export function Viewer({ title, onClose, children, actions, footer }: ViewerProps): ReactNode {
  const isHidden = use(SheetsHiddenContext);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isHidden}
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionRoot>
        <Header variant="editor" title={title} actions={actions} onClose={onClose} />
        <View className="flex-1 bg-background">{children}</View>
        {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
        <ToastHost />
      </DirectionRoot>
    </Modal>
  );
}
