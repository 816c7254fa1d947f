/** All that the app asks of the device. Phones and the browser each have their own version. */
import type { Outbox } from '@debei/core/chat/outbox';
import type { Position } from '@debei/core/distance';
import type { ClientSocket } from '@debei/core/live';
import type { PushSubscription, PushToken } from '@debei/core/schemas/push';
import type { Timed } from '@debei/core/time';
import type { CameraViewProps } from 'expo-camera';
import type { ComponentType } from 'react';

type Unsubscribe = () => void;

/** After `denied` the app may ask again; after `blocked` only the system's settings help. */
export type Permission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface TokenStorage {
  load(): Promise<string | null>;
  save(token: string | null): Promise<void>;
  /** Reports a sign-in or sign-out in another browser tab. */
  onChange?(listener: (token: string | null) => void): Unsubscribe;
}

export interface ConnectivityService {
  /** Whether the device has a network. That says nothing yet about the server. */
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

export interface SocketService extends ClientSocket {
  /** Connects, and keeps reconnecting until the returned function is called. */
  open(token: string): () => void;
}

export interface SharingService {
  /** `copied` where there is no share sheet, which the caller should then say. */
  shareLink(link: { url: string; message: string }): Promise<'shared' | 'copied' | 'dismissed'>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  copy(text: string): Promise<void>;
}

export interface CalendarEntry extends Timed {
  allDay: boolean;
  title: string;
  location: string;
  notes: string;
  url: string;
}

export interface CalendarAppService {
  /** Opens the system's form for a new entry, or rejects if it cannot. Missing in the browser. */
  add?(entry: CalendarEntry): Promise<void>;
}

export type MapsSpot = Position & { label: string; approximate: boolean };

export interface MapsAppService {
  /** Missing in the browser of a computer that has no maps app. */
  show?(spot: MapsSpot): Promise<void>;
}

export interface LocationService {
  permission(): Promise<Permission>;
  request(): Promise<Permission>;
  /** A fix that the device already has. Neither this nor `freshFix` prompts or rejects. */
  recentFix(): Promise<Position | null>;
  freshFix(timeoutMs: number): Promise<Position | null>;
  /** Missing in the browser, where no page can open the settings. */
  openSettings?(): Promise<void>;
}

export type PushData = Record<string, unknown>;

export type PushAddress = PushToken | PushSubscription;
/** `homeScreenOnly`: a browser that gets pushes only once the app is installed. */
export type PushStanding = Permission | 'unsupported' | 'homeScreenOnly';

export interface NotificationService {
  permission(): Promise<PushStanding>;
  request(): Promise<PushStanding>;
  /** Null where this device or build cannot receive pushes. Only a browser needs the key. */
  pushToken(serverKey: () => Promise<string>): Promise<PushAddress | null>;
  /** The system may replace the token at any time. */
  onPushToken(listener: (token: PushToken) => void): Unsubscribe;
  /** Asks the system to deliver no more pushes until `pushToken` is called again. */
  unregister(): void;
  /** Also reports, once, the tap that started the app. */
  onTap(listener: (data: PushData) => void): Unsubscribe;
  /** Keeps matching pushes from showing while the app is open, such as the open chat's. */
  silence(matches: (data: PushData) => boolean): Unsubscribe;
  /** Takes the app's notifications off the lock screen and the list. */
  dismissAll(): Promise<void>;
  openSettings?(): Promise<void>;
}

export type PhotoPurpose = 'avatar' | 'picture';

export interface PickedPhoto {
  file: Blob;
  /** Shows it before it is uploaded. */
  uri: string;
}

export interface PhotoService {
  /** A small copy of the chosen photo, or null if none was. Rejects a file that is no picture. */
  pick(purpose: PhotoPurpose): Promise<PickedPhoto | null>;
}

export interface CameraService {
  permission(): Promise<Permission>;
  request(): Promise<Permission>;
  /** The camera's picture as a component, once all that reading a code needs is loaded. */
  viewfinder(): Promise<ComponentType<CameraViewProps>>;
  openSettings?(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

export interface DocumentService {
  /** Null if the picker was closed without a choice. */
  pick(): Promise<PickedDocument | null>;
}

export interface Services {
  calendarApp: CalendarAppService;
  camera: CameraService;
  documents: DocumentService;
  photos: PhotoService;
  tokenStorage: TokenStorage;
  /** The tokens of sessions that the server has yet to end, with spaces between them. */
  leftTokens: TokenStorage;
  connectivity: ConnectivityService;
  socket: SocketService;
  outbox: Outbox;
  sharing: SharingService;
  location: LocationService;
  mapsApp: MapsAppService;
  notifications: NotificationService;
}
