import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { useSubmit } from '@/hooks/useSubmit';
import { ActionButton } from './ActionButton';
import { Dialog, type DialogProps } from './Dialog';
import { TextField } from './TextField';

interface PromptDialogProps extends Omit<DialogProps, 'children'> {
  label: string;
  schema: z.ZodString;
  initialText?: string;
  submitLabel?: string;
  inputProps?: TextInputProps;
  onSubmit: (text: string) => Promise<unknown>;
}

/** Asks for one text value. */
export function PromptDialog({
  label,
  schema,
  initialText = '',
  submitLabel = 'Save',
  inputProps,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submission = useSubmit(handleSubmit, async ({ text }) => {
    await onSubmit(text);
    dialogProps.onClose();
  });
  return (
    <Dialog {...dialogProps}>
      <TextField
        control={control}
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={submission.run}
        {...inputProps}
      />
      <ActionButton label={submitLabel} action={submission} />
    </Dialog>
  );
}
