import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { A4_WIDTH_PIXELS, type DocumentPreviewProps } from '../types';

const VIEWPORT_TAG = `<meta name="viewport" content="width=${A4_WIDTH_PIXELS}">`;

export function PhoneDocumentPreview(props: DocumentPreviewProps): ReactElement {
  const { html, isInteractive, accessibilityLabel } = props;
  return (
    <View
      style={[styles.container, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      // An interactive preview exposes the document's text; a thumbnail is one labelled image.
      accessible={!isInteractive}
      accessibilityRole={isInteractive ? undefined : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      <WebView
        source={{ html: html.replace('</head>', `${VIEWPORT_TAG}</head>`) }}
        javaScriptEnabled={false}
        // WebView opens a URL outside the whitelist in the browser, without calling the handler.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        textZoom={100}
        scrollEnabled={isInteractive}
        nestedScrollEnabled={isInteractive}
        setBuiltInZoomControls={isInteractive}
        showsVerticalScrollIndicator={isInteractive}
        showsHorizontalScrollIndicator={false}
        importantForAccessibility={isInteractive ? 'auto' : 'no-hide-descendants'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, direction: 'ltr' },
});
