import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { Button, ButtonRow, FormTextField } from '../shared';

const LABELS = {
  addItem: { field: 'New item', submit: 'Add' },
  renameItem: { field: 'Item name', submit: 'Save' },
  renameList: { field: 'Name', submit: 'Save' },
  saveTemplate: { field: 'Template name', submit: 'Save template' },
};

export type PromptPurpose = keyof typeof LABELS;

export interface TextPromptProps {
  /** `addItem` stays open for the next item. The others close on submit. */
  purpose: PromptPurpose;
  initialText?: string;
  schema: z.ZodType<string, string>;
  /** The screen already asks before it closes, so typed text needs no second question. */
  isScreenGuarded?: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

function PromptForm({
  purpose,
  initialText = '',
  schema,
  isScreenGuarded,
  onSubmit,
  onClose,
}: TextPromptProps): ReactElement {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const [addedText, setAddedText] = useState<string>();
  useUnsavedChangesGuard(formState.isDirty && !isScreenGuarded);

  const submitForm = handleSubmit(({ text }) => {
    onSubmit(text);
    if (purpose !== 'addItem') return onClose();
    setAddedText(text);
    reset();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={LABELS[purpose].field}
        hint={addedText && `Added ${addedText}.`}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <ButtonRow>
        <Button
          label={addedText && !formState.isDirty ? 'Done' : 'Cancel'}
          variant="outline"
          onPress={onClose}
        />
        <Button label={LABELS[purpose].submit} isDisabled={formState.isSubmitting} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}

/** A one-field form for a screen's footer, where it stays above the keyboard. A new target resets it. */
export function TextPrompt(props: TextPromptProps): ReactElement {
  return <PromptForm key={`${props.purpose}:${props.initialText}`} {...props} />;
}
