import type { Position } from '@/domain/geo/sphere';
import type { Timestamp } from '@/domain/time/time';

export interface Clock {
  getNow(): Timestamp;
  /** Calls `listener` whenever the displayed time can have changed. Returns the function that removes it. */
  addTickListener(listener: () => void): () => void;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  /** Returns the function that removes the listener. */
  addChangeListener(listener: (isOnline: boolean) => void): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface BackgroundScheduler {
  /** Must be called while the entry point is evaluated, because the system can start the app without UI. */
  defineTask(runTask: () => Promise<void>): void;
  /** Registers the task, or changes the interval of a registered task. */
  registerTask(intervalMinutes: number): Promise<void>;
  unregisterTask(): Promise<void>;
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the server sends no Content-Length. */
  totalBytes: number | null;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

export interface FileDownloader {
  /** Rejects on a network error, a non-2xx status or an aborted `signal`. */
  downloadText(url: string, options: DownloadOptions): Promise<string>;
}

export interface ShareSheet {
  shareText(content: { title: string; message: string }): Promise<void>;
  /** Renders `html` to a PDF file and shares the file. */
  sharePdf(content: { title: string; html: string }): Promise<void>;
}

type PositionResult = { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

export interface PositionProvider {
  /** Asks for the location permission when it is undetermined. */
  requestPosition(): Promise<PositionResult>;
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves with false when the dialog is dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
