import type { MapState, PageMessage } from '../../../src/features/map/domain/protocol';
import { ResultsMap } from './results-map';

/** react-native-webview defines this object. */
declare const ReactNativeWebView: { postMessage(message: string): void };

let resultsMap: ResultsMap | undefined;

function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function renderState(event: MessageEvent<string>): void {
  const state = JSON.parse(event.data) as MapState;
  if (resultsMap) {
    resultsMap.render(state);
  } else {
    resultsMap = new ResultsMap(state, (pinId) => sendMessage({ type: 'pinPress', pinId }));
  }
  sendMessage({ type: 'rendered' });
}

async function startPage(): Promise<void> {
  // Label layout measures text, so the fonts load first. A failed font falls back to the system's.
  await Promise.allSettled([...document.fonts].map((font) => font.load()));
  // iOS dispatches on the window and Android on the document: the capture phase receives both.
  window.addEventListener('message', renderState, { capture: true });
  sendMessage({ type: 'ready' });
}

window.addEventListener('error', () => sendMessage({ type: 'error' }));
window.addEventListener('load', () => void startPage());
