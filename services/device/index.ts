import type { ComponentType } from 'react';
import type { ArticleViewProps } from './articleView';
import type { LinkOpener } from './links';
import type { MapPreviewProps } from './map';
import type { NetworkMonitor } from './network';
import type { NotificationPresenter } from './notifications';
import type { PermissionService } from './permissions';
import type { PhotoLibrary } from './photoLibrary';
import type { PrinterTransport } from './printer';
import type { PushService } from './push';
import type { ScannerProps } from './scanner';
import type { SharingService } from './sharing';
import type { KeyValueStorage } from './storage';

/** Everything that an entry point hands to the app. */
export interface Device {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  platform: 'android' | 'ios';
  /** The phone's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  createUuid(): string;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  permissions: PermissionService;
  photoLibrary: PhotoLibrary;
  links: LinkOpener;
  sharing: SharingService;
  notifications: NotificationPresenter;
  push: PushService;
  printer: PrinterTransport;
  /** Reads the TrueType file that labels are drawn with. */
  loadLabelFont(): Promise<ArrayBuffer>;
  Scanner: ComponentType<ScannerProps>;
  /** Null when the build has no map token. */
  MapPreview: ComponentType<MapPreviewProps> | null;
  ArticleView: ComponentType<ArticleViewProps>;
}
