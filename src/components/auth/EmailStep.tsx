import { zodResolver } from '@hookform/resolvers/zod';
import { emailInputSchema } from '@swathline/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { Button } from '../ui/Button';
import { EMAIL_INPUT_PROPS, TextField } from '../ui/TextField';
import { SignInError } from './SignInError';

export function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactNode {
  const { auth } = useAppServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailInputSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useSubmit(handleSubmit, async ({ email }) => {
    await auth.requestCode(email);
    onCodeSent(email);
  });
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="E-mail address"
        hint="We send you a one-time code. There is no password."
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        onSubmitEditing={request.run}
      />
      <SignInError error={request.error} />
      <Button
        label="Send code"
        variant="primary"
        isBusy={request.isPending}
        onPress={request.run}
      />
    </>
  );
}
