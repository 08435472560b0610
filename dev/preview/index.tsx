import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/app';
import { loadFonts } from './fonts';
import { mountPhoneFrame, needsPhoneFrame } from './phone-frame';
import { browserPlatform } from './platform/browser-platform';

const root = document.getElementById('root');
if (!root) {
  throw new Error('index.html has no element with id "root"');
}

if (needsPhoneFrame()) {
  mountPhoneFrame(root);
} else {
  void loadFonts().then(() => createRoot(root).render(<App platform={browserPlatform} />));
}
