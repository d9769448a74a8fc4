import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Viewer } from '@/components/layout/viewer';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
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
      <View className="aspect-[1.35] overflow-hidden rounded-t-card">
        <DocumentPage document={document} />
      </View>
      <Divider />
      <View aria-hidden className="flex-row items-center justify-center gap-2 px-4 py-2">
        <Icon name="expand-outline" size={16} color="link" />
        <Text variant="secondary" weight="medium" color="link" className="shrink">
          {t('sharing.openPreview')}
        </Text>
      </View>
      {/* It lies over the page, because the preview's web view would take the touch. */}
      <Touchable
        aria-label={t('sharing.openPreview')}
        onPress={() => setIsOpen(true)}
        className="absolute inset-0 rounded-card active:bg-card"
      />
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
