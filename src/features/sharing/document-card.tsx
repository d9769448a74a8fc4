import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Viewer } from '@/components/layout/viewer';
import { Card } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n';

import { DocumentPage } from './document-page';
import type { PrintableDocument } from './use-document';

/** The top of a document's first page. A tap opens the whole document, with zoom. */
export function DocumentCard({ document }: { document: PrintableDocument }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <View className="aspect-[1.25] overflow-hidden rounded-card">
        <DocumentPage document={document} />
        <Touchable
          aria-label={t('sharing.openPreview')}
          onPress={() => setIsOpen(true)}
          className="absolute inset-0 items-start justify-end p-2"
        >
          <Tile icon="expand-outline" size={32} />
        </Touchable>
      </View>
      {isOpen && <DocumentViewer document={document} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

interface DocumentViewerProps {
  document: PrintableDocument;
  footer?: ReactNode;
  onClose(): void;
}

export function DocumentViewer({ document, footer, onClose }: DocumentViewerProps): ReactNode {
  return (
    <Viewer title={document.title} footer={footer} onClose={onClose}>
      <DocumentPage isInteractive document={document} />
    </Viewer>
  );
}
