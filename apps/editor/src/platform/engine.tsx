import { createBridge, type Engine, type PageMessage } from '@video-stamp/engine/client';
import { pageHtml } from '@video-stamp/engine/dist/page.js';
import { createRef, useEffect, useReducer, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { hostFiles } from './hostFiles';

// WebCodecs exists only on a secure origin. Nothing is ever fetched from this one.
const SOURCE = { html: pageHtml, baseUrl: 'https://localhost/' };
const OWN_PAGES = [SOURCE.baseUrl, 'about:blank'];
// A URL outside this list would be opened in the browser. With all inside it, ours is the only decision.
const EVERY_ORIGIN = ['*'];

const READY = JSON.stringify({ type: 'ready' } satisfies PageMessage);
const STOPPED = JSON.stringify({ type: 'stopped' } satisfies PageMessage);

const webView = createRef<WebView>();
const bridge = createBridge({ files: hostFiles, send: (message) => webView.current?.postMessage(message) });

export const engine: Engine = bridge.engine;

/** The hidden page that runs the engine. Mount it once. */
export function EngineHost(): ReactElement {
  const [life, remount] = useReducer((count: number) => count + 1, 0);
  const started = useRef(false);
  useEffect(() => bridge.reset, []);

  const restart = (): void => {
    started.current = false;
    bridge.reset();
    remount();
  };

  const receive = (message: string): void => {
    bridge.receive(message);
    if (message === READY) started.current = true;
    // A worker that cannot even start would be restarted without end.
    if (message === STOPPED && started.current) restart();
  };

  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        key={life}
        ref={webView}
        source={SOURCE}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => OWN_PAGES.includes(url)}
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
        onRenderProcessGone={restart}
        onContentProcessDidTerminate={restart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The system suspends a WebView that has no size.
  hidden: { position: 'absolute', width: 2, height: 2, opacity: 0.01, pointerEvents: 'none' },
});
