import { createStore } from 'zustand';
import type { NetworkStatus } from '../../src/platform/platform';

export class FakeNetwork implements NetworkStatus {
  private readonly state = createStore(() => true);

  isOnline(): boolean {
    return this.state.getState();
  }

  setOnline(isOnline: boolean): void {
    this.state.setState(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline());
    return this.state.subscribe((isOnline) => listener(isOnline));
  }
}
