import 'intl-pluralrules';
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import type { BuildConfiguration, Platform } from '../platform';
import { BarChart } from './bar-chart';
import { DatePicker } from './date-picker';
import { fileSharing } from './file-sharing';
import { geolocation } from './geolocation';
import { Image } from './image';
import { imagePicker } from './image-picker';
import { keystore } from './keystore';
import { createNetworkStatus } from './network-status';
import { photoFiles } from './photo-files';
import { createReminders } from './reminders';
import { Shimmer } from './shimmer';
import { WebPage } from './web-page';

export function createNativePlatform(configuration: BuildConfiguration): Platform {
  return {
    ...configuration,
    storage: createAsyncStorage('galbe'),
    keystore,
    imagePicker,
    photoFiles,
    fileSharing,
    geolocation,
    network: createNetworkStatus(),
    reminders: createReminders(),
    views: { BarChart, DatePicker, Image, Shimmer, WebPage },
    createUuid,
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  };
}
