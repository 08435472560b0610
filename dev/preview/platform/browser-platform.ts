import type { Platform } from '../../../src/platform/platform';
import { BarChart } from './bar-chart';
import { BrowserImage } from './browser-image';
import { DatePicker } from './date-picker';
import { fileSharing } from './file-sharing';
import { geolocation } from './geolocation';
import { imagePicker } from './image-picker';
import { network } from './network-status';
import { photoFiles } from './photo-files';
import { reminders } from './reminders';
import { createLocalStorage } from './storage';
import { WebPage } from './web-page';

export const browserPlatform: Platform = {
  // The preview's server forwards this path to the API.
  apiUrl: `${window.location.origin}/api`,
  supportEmail: 'support@galbe.test',
  storage: createLocalStorage('storage'),
  keystore: createLocalStorage('keystore'),
  imagePicker,
  photoFiles,
  fileSharing,
  geolocation,
  network,
  reminders,
  views: {
    BarChart,
    DatePicker,
    Image: BrowserImage,
    Shimmer: ({ children }) => children,
    WebPage,
  },
  createUuid: () => crypto.randomUUID(),
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
};
