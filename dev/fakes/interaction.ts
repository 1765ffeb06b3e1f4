import type {
  ConfirmOptions,
  Dialogs,
  DocumentPicker,
  HapticFeedback,
  Haptics,
  PickedDocument,
} from '../../src/services/device/interaction';

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback = (feedback: HapticFeedback): void => void this.playedFeedback.push(feedback);
}

export class FakeDialogs implements Dialogs {
  /** What the user answers to each dialog. */
  confirmAnswer = true;
  readonly confirmations: ConfirmOptions[] = [];

  confirm = async (options: ConfirmOptions): Promise<boolean> => {
    this.confirmations.push(options);
    return this.confirmAnswer;
  };
}

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks. Null cancels the picker. */
  document: PickedDocument | null = null;

  pickDocument = async (): Promise<PickedDocument | null> => this.document;
}
