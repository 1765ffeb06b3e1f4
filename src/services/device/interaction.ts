import type { ComponentType } from 'react';

export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  accentColor: string;
  /** Limits an inline picker, whose natural width can exceed a narrow window's card. */
  maxWidth: number;
  /** Receives `value` with only the part that `mode` names replaced. An inline picker calls it repeatedly. */
  onChange(value: Date): void;
  /** Called when a dialog closes, after `onChange` if the user confirmed. An inline picker never calls it. */
  onClose(): void;
}

/** Mount it under a field while the field is open. It is inline on iOS and a dialog on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** Valid only as the value of `FormData.append`: on a phone it is a reference to the file. */
  formDataValue: Blob;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
