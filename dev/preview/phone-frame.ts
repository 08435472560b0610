const MAX_PHONE_WIDTH = 600;

/** Reports whether the page is open in a desktop-sized window, outside the phone frame. */
export function needsPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the page again in a phone-sized iframe, so that the app measures a phone's window. */
export function mountPhoneFrame(root: HTMLElement): void {
  const frame = document.createElement('iframe');
  frame.title = 'Galbe';
  frame.src = window.location.href;
  frame.style.cssText =
    'width: 390px; height: min(844px, 96vh); margin: auto; border: 0; border-radius: 28px';
  root.style.background = '#DBE5EC';
  root.append(frame);
}
