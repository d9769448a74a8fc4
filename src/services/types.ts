import type { ComponentType } from 'react';

import type { ApiClient } from '@/api';
import type { BillingPeriod, Entitlement, Plan, PlanId } from '@/api/schema';

/** String values by key. Implemented by both the keychain and the bulk record storage. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The subset of AsyncStorage that the record store and the outbox use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects when the ciphertext was altered or was made with another key. */
  decrypt(ciphertext: string): Promise<string>;
}

export interface Cryptography {
  createUuid(): string;
  /** Returns a new AES-256 key in base64. */
  generateKey(): Promise<string>;
  createCipher(key: string): Promise<Cipher>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** A file in temporary storage, ready to share. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  onProgress(receivedByteCount: number): void;
  signal?: AbortSignal;
}

/** Persistent images, addressed by a relative name such as `{userId}/{mediaId}`. */
export interface FileStore {
  importFile(sourceUri: string, name: string): Promise<void>;
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Returns a URI that an image component can show, or null when the file is absent. */
  getUri(name: string): Promise<string | null>;
  readBase64(name: string): Promise<string>;
  /** Returns the file as a value that `FormData.append` accepts. */
  getBlob(name: string): Promise<Blob>;
  /** Removes every file under `directoryName`, and all temporary files. */
  removeDirectory(directoryName: string): Promise<void>;
  /** Streams a response to temporary storage. Rejects on a network error or an error status. */
  download(request: DownloadRequest): Promise<LocalFile>;
  /** Reads a bundled asset, such as a font, given the value of its `import`. */
  readAssetBase64(assetModule: number): Promise<string>;
}

export interface Printer {
  /** Prints `html` to an A4 PDF called `fileName`. */
  createPdf(html: string, fileName: string): Promise<LocalFile>;
}

export interface EmailMessage {
  recipient: string | null;
  subject: string;
  body: string;
  attachment?: LocalFile;
}

export interface WhatsAppMessage {
  /** International digits without a plus sign, or null to let the user pick the chat. */
  phoneDigits: string | null;
  text: string;
  attachment?: LocalFile;
}

/** Each method falls back to the system share sheet when its app is unavailable. */
export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  sendWhatsApp(message: WhatsAppMessage): Promise<void>;
  sendEmail(message: EmailMessage): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';
/** A logo keeps its transparency (PNG); a receipt is a JPEG that is large enough to read. */
export type PhotoPurpose = 'logo' | 'receipt';
export type PhotoResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Resolves with an upright, resized image in temporary storage. */
  pickPhoto(source: PhotoSource, purpose: PhotoPurpose): Promise<PhotoResult>;
  /** Returns the photo taken before Android destroyed the app's activity, or null. */
  recoverPendingPhoto(purpose: PhotoPurpose): Promise<string | null>;
}

export interface Biometrics {
  /** True when the phone has biometrics or a passcode set up. */
  isEnrolled(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

/** `requested`: the operator will grant the plan later. `cancelled`: the user left the checkout. */
export type PurchaseOutcome = 'granted' | 'requested' | 'cancelled';

/** The server holds the entitlement and enforces it. Each method rejects when it fails. */
export interface BillingService {
  /** In ascending order of price. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, period: BillingPeriod): Promise<PurchaseOutcome>;
  /** Looks for a plan that the account already owns. */
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

/** Dates are `YYYY-MM-DD`. The picker is mounted while it is open. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export const A4_WIDTH_PIXELS = 794;

/** Fills its parent and scales the A4 pages of `html` to the parent's width, without scripts. */
export interface DocumentPreviewProps {
  html: string;
  /** Enables scrolling and zooming. */
  isInteractive: boolean;
  accessibilityLabel: string;
}

/** Everything that touches the outside. Each entry point passes its own set to `registerApp`. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  cryptography: Cryptography;
  connectivity: Connectivity;
  files: FileStore;
  printer: Printer;
  sharing: Sharing;
  photos: PhotoPicker;
  biometrics: Biometrics;
  /** `api` carries the signed-in user's session. */
  createBillingService(api: ApiClient): BillingService;
  DatePicker: ComponentType<DatePickerProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
}
