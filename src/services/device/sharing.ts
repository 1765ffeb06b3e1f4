import type { Coordinates } from './location';

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface SmsDraft {
  /** E.164 numbers. When empty, the user picks the recipients. */
  recipients: string[];
  body: string;
}

export interface SmsComposer {
  /** Resolves when the composer closes. Android does not report whether the message was sent. */
  composeMessage(draft: SmsDraft): Promise<void>;
}

export interface MapDestination {
  locationText: string;
  coordinates?: Coordinates;
}

/** Each method rejects when no installed app handles the request. */
export interface LinkOpener {
  openDialer(phone: string): Promise<void>;
  openMaps(destination: MapDestination): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
