import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from './header';
import { Overlay } from './overlay';
import { ScreenFooter } from './screen';

interface ViewerProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** Shows a document or photo full screen, for as long as it is mounted. */
export function Viewer({ title, onClose, children, actions, footer }: ViewerProps): ReactNode {
  return (
    <Overlay label={title} onClose={onClose}>
      <Header variant="editor" title={title} actions={actions} onClose={onClose} />
      <View className="flex-1 bg-background">{children}</View>
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </Overlay>
  );
}
