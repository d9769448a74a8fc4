import { memo, type ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';

import { CustomerSection } from './details/customer-section';
import { DetailsSection } from './details/details-section';
import { FormatSection } from './details/format-section';
import { EditorNotices } from './editor-notices';
import { EditorActions } from './issue/editor-actions';
import { PreviewButton } from './issue/preview-button';
import { TotalsBar } from './issue/totals-bar';
import { LineSheetHost } from './lines/line-sheet';
import { LinesSection } from './lines/lines-section';

/** It reads no editor state, so a change renders only the sections that subscribe to it. */
export const EditorLayout = memo(function EditorLayout({ title }: { title: string }): ReactNode {
  return (
    <Screen
      variant="editor"
      title={title}
      actions={<PreviewButton />}
      footer={
        <>
          <TotalsBar />
          <EditorActions />
        </>
      }
    >
      <EditorNotices />
      <FormatSection />
      <CustomerSection />
      <LinesSection />
      <DetailsSection />
      <LineSheetHost />
    </Screen>
  );
});
