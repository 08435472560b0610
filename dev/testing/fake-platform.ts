import { randomUUID } from 'node:crypto';
import { Image } from 'react-native';
import type {
  Geolocation,
  Platform,
  PlatformViews,
  PositionResult,
} from '../../src/platform/platform';
import { BarChart } from '../preview/platform/bar-chart';
import { DatePicker } from '../preview/platform/date-picker';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeImagePicker } from './fake-image-picker';
import { FakeNetwork } from './fake-network';
import { FakePhotoFiles } from './fake-photo-files';
import { FakeReminders } from './fake-reminders';
import { createFakeWebPage } from './fake-web-page';
import { MemoryStorage } from './memory-storage';

class FakeGeolocation implements Geolocation {
  result: PositionResult = { status: 'found', lat: 45.76, lng: 4.86 };

  getPosition(): Promise<PositionResult> {
    return Promise.resolve(this.result);
  }
}

export class FakePlatform implements Platform {
  readonly apiUrl = 'https://api.galbe.test';
  readonly supportEmail = 'support@galbe.test';
  readonly storage = new MemoryStorage();
  readonly keystore = new MemoryStorage();
  readonly photoFiles = new FakePhotoFiles();
  readonly imagePicker = new FakeImagePicker(this.photoFiles);
  readonly fileSharing = new FakeFileSharing();
  readonly geolocation = new FakeGeolocation();
  readonly network = new FakeNetwork();
  readonly reminders = new FakeReminders();
  /** The messages that the app has posted to a `WebPage`. */
  readonly webPageMessages: string[] = [];
  readonly views: PlatformViews = {
    BarChart,
    DatePicker,
    Image,
    Shimmer: ({ children }) => children,
    WebPage: createFakeWebPage(this.webPageMessages),
  };
  languageCodes: readonly string[] = ['en'];

  createUuid(): string {
    return randomUUID();
  }

  getLanguageCodes(): readonly string[] {
    return this.languageCodes;
  }
}
