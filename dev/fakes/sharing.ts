import type {
  Clipboard,
  LinkOpener,
  MapDestination,
  ShareSheet,
  SmsComposer,
  SmsDraft,
} from '../../src/services/device/sharing';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText = async (text: string): Promise<void> => {
    this.text = text;
  };
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  shareText = async (text: string): Promise<void> => {
    this.sharedTexts.push(text);
  };
}

export class FakeSmsComposer implements SmsComposer {
  canCompose = true;
  readonly drafts: SmsDraft[] = [];

  composeMessage = async (draft: SmsDraft): Promise<void> => {
    if (!this.canCompose) throw new Error('composeMessage: canCompose=false');
    this.drafts.push(draft);
  };
}

export class FakeLinkOpener implements LinkOpener {
  readonly dialedPhones: string[] = [];
  readonly mapDestinations: MapDestination[] = [];
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  openDialer = async (phone: string): Promise<void> => void this.dialedPhones.push(phone);
  openMaps = async (destination: MapDestination): Promise<void> =>
    void this.mapDestinations.push(destination);
  openUrl = async (url: string): Promise<void> => void this.openedUrls.push(url);

  openSystemSettings = async (): Promise<void> => {
    this.systemSettingsOpenCount += 1;
  };
}
