import type { JSXElementConstructor, ReactElement, Ref } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PickerResult =
  | { readonly status: 'picked'; readonly uris: readonly string[] }
  | { readonly status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

/** The returned URIs are temporary: keep each with one call of `PhotoFiles.save`. */
export interface ImagePicker {
  takePhoto(): Promise<PickerResult>;
  /** Older Android pickers ignore `selectionLimit` and can return more photos. */
  choosePhotos(selectionLimit: number): Promise<PickerResult>;
}

/** Photos in the app's storage, addressed by file name because its directory moves on updates. */
export interface PhotoFiles {
  save(sourceUri: string, fileName: string): Promise<void>;
  remove(fileName: string): Promise<void>;
  getUri(fileName: string): string;
  getByteSize(fileName: string): Promise<number>;
  appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void>;
  /** Deletes the system's copies of downloaded photos. Saved photos stay. */
  clearCache(): Promise<void>;
}

export interface SharedFile {
  /** The name that the recipient sees. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: Blob;
}

export interface FileSharing {
  /**
   * Opens the share sheet, and resolves also when it is dismissed. Android keeps a copy of the file
   * for the receiving app, until the next share or `removeFiles`.
   */
  shareFile(file: SharedFile): Promise<void>;
  removeFiles(): Promise<void>;
}

export type PositionResult =
  | { readonly status: 'found'; readonly lat: number; readonly lng: number }
  | { readonly status: 'denied' | 'unavailable' };

export interface Geolocation {
  /** Asks for the permission when needed. No fix within 10 s gives `unavailable`. */
  getPosition(): Promise<PositionResult>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then at each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Reminder {
  readonly id: string;
  /** The case that a press opens. */
  readonly requestId: string;
  readonly title: string;
  readonly body: string;
  /** Epoch milliseconds. */
  readonly dueAt: number;
}

/** Local notifications. The system can delay them, and shows none without the user's permission. */
export interface Reminders {
  /** Shows the system's prompt, at most once for each start of the app. */
  requestPermission(): Promise<void>;
  /** Replaces the pending reminders. Android's settings list them under `channelName`. */
  replaceAll(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Removes the pending reminders and those already shown. */
  cancelAll(): Promise<void>;
  /** Reports each press, including the one that started the app. Returns the unsubscribe function. */
  subscribeToPress(listener: (requestId: string) => void): () => void;
}

export interface PlatformImageProps {
  readonly source: { readonly uri: string; readonly headers?: Record<string, string> };
  readonly style?: StyleProp<ImageStyle>;
  readonly resizeMode?: 'cover' | 'contain';
  readonly onError?: () => void;
}

export interface ShimmerProps {
  /** Plain nested `View` elements. Each leaf is drawn as a block. */
  readonly children: ReactElement;
}

export interface WebPageHandle {
  /** Dispatches a `message` event in the page. */
  postMessage(message: string): void;
}

export interface WebPageProps {
  readonly ref: Ref<WebPageHandle>;
  readonly html: string;
  /** Names the page for screen readers. */
  readonly label: string;
  /** Receives the unvalidated argument of the page's `ReactNativeWebView.postMessage`. */
  readonly onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. */
  readonly onError: () => void;
}

/** Every date is a calendar date, such as `2027-07-14`, so no time zone can shift it. */
export interface DatePickerProps {
  readonly visible: boolean;
  readonly title: string;
  readonly value: string;
  readonly minimumDate: string;
  readonly maximumDate?: string;
  /** Called with the confirmed date, before `onClose`. */
  readonly onSelect: (date: string) => void;
  /** It must set `visible` to false. */
  readonly onClose: () => void;
}

export interface BarChartProps {
  readonly bars: readonly {
    readonly label: string;
    readonly value: number;
    readonly color: string;
  }[];
  readonly width: number;
  /** The height of the bars with their values. The labels come below it. */
  readonly height: number;
}

export interface PlatformViews {
  /** Has no accessible text: its parent states the values. */
  readonly BarChart: JSXElementConstructor<BarChartProps>;
  readonly DatePicker: JSXElementConstructor<DatePickerProps>;
  /** Displays `PhotoFiles` URIs, and remote images that need request headers. */
  readonly Image: JSXElementConstructor<PlatformImageProps>;
  readonly Shimmer: JSXElementConstructor<ShimmerProps>;
  /** Fills its parent with a self-contained page, which cannot navigate to another. */
  readonly WebPage: JSXElementConstructor<WebPageProps>;
}

export interface BuildConfiguration {
  readonly apiUrl: string;
  /** Optional in a debug build only. */
  readonly supportEmail?: string;
}

/** Everything that the app takes from the device. The entry point passes it to `<App>`. */
export interface Platform extends BuildConfiguration {
  readonly storage: KeyValueStorage;
  readonly keystore: KeyValueStorage;
  readonly imagePicker: ImagePicker;
  readonly photoFiles: PhotoFiles;
  readonly fileSharing: FileSharing;
  readonly geolocation: Geolocation;
  readonly network: NetworkStatus;
  readonly reminders: Reminders;
  readonly views: PlatformViews;
  /** Returns a version 4 UUID from a secure random source. */
  createUuid(): string;
  /** Returns the user's languages as ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): readonly string[];
}
