import { createBridge, toEngine, type Engine, type EngineCalls } from '@video-stamp/engine/client';
import { pageHtml } from '@video-stamp/engine/dist/page.js';
import { ProblemError, type ProblemCode } from '@video-stamp/model';
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { createRef, useEffect, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { whileBusy } from './engineIdle';
import { hostFiles } from './hostFiles';

// WebCodecs exists only on a secure origin. Nothing is ever fetched from this one.
const SOURCE = { html: pageHtml, baseUrl: 'https://localhost/' };
const OWN_PAGES = [SOURCE.baseUrl, 'about:blank'];
// A URL outside this list would be opened in the browser. With all inside it, ours is the only decision.
const EVERY_ORIGIN = ['*'];

const webView = createRef<WebView>();
const life = observable.box(0);
const remount = (): void => runInAction(() => life.set(life.get() + 1));

const bridge = createBridge({
  files: hostFiles,
  send: (message) => webView.current?.postMessage(message),
  restart: remount,
  // Android reports `background` under a permission prompt or a share sheet too, but those leave the page in sight.
  onHidden: () => AppState.currentState === 'background' && leave(),
});

function restart(reason?: ProblemCode): void {
  bridge.reset(reason);
  remount();
}

let isAway = false;
let encoding = 0;

/** A phone takes its codecs from an app that has left the screen, and a page that was using them cannot be trusted. */
function leave(): void {
  isAway = true;
  if (encoding > 0) restart('interrupted');
}

export const engine: Engine = toEngine(async (name, ...rest) => {
  const call = (): Promise<EngineCalls[typeof name]['result']> => bridge.engine[name](...rest);
  if (name !== 'render' && name !== 'selfTest') return whileBusy(call);
  if (isAway) throw new ProblemError('interrupted');
  encoding++;
  return (name === 'selfTest' ? call() : whileBusy(call)).finally(() => encoding--);
});

/** The hidden page that runs the engine. Mount it once. */
export const EngineHost = observer(function EngineHost(): ReactElement {
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') isAway = false;
      if (state === 'background' && Platform.OS === 'ios') leave();
    });
    return () => {
      listener.remove();
      bridge.reset();
    };
  }, []);

  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        key={life.get()}
        ref={webView}
        source={SOURCE}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => OWN_PAGES.includes(url)}
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => bridge.receive(nativeEvent.data)}
        onRenderProcessGone={() => restart()}
        onContentProcessDidTerminate={() => restart()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The system suspends a WebView that has no size.
  hidden: { position: 'absolute', width: 2, height: 2, opacity: 0.01, pointerEvents: 'none' },
});
