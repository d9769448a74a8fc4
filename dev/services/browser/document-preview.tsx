import { useEffect, useRef, useState, type ReactElement } from 'react';

import { A4_WIDTH_PIXELS, type DocumentPreviewProps } from '@/services/types';

const HIDDEN_SCROLLBAR_STYLE = '<style>html{scrollbar-width:none}</style>';

export function BrowserDocumentPreview(props: DocumentPreviewProps): ReactElement {
  const { html, isInteractive, accessibilityLabel } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.width) setSize(entry.contentRect);
    });
    if (containerRef.current) observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, []);

  const scale = size.width / A4_WIDTH_PIXELS;
  return (
    <div
      ref={containerRef}
      dir="ltr"
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox=""
          srcDoc={html + HIDDEN_SCROLLBAR_STYLE}
          tabIndex={isInteractive ? 0 : -1}
          style={{
            display: 'block',
            width: A4_WIDTH_PIXELS,
            height: size.height / scale,
            border: 0,
            background: 'white',
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </div>
  );
}
