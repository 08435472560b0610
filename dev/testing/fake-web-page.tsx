import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { WebPageProps } from '../../src/platform/platform';

/** Runs no HTML. A test acts as the page with `fireEvent(view, 'message' | 'error')`. */
export function createFakeWebPage(postedMessages: string[]): (props: WebPageProps) => ReactElement {
  return function FakeWebPage({ ref, label }) {
    useImperativeHandle(ref, () => ({ postMessage: (message) => postedMessages.push(message) }));
    return <View aria-label={label} />;
  };
}
