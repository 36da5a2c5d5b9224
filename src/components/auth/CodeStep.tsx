import { zodResolver } from '@hookform/resolvers/zod';
import { signInInputSchema } from '@swathline/domain/schemas/accounts';
import { SECOND_MS } from '@swathline/domain/time';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '@/hooks/useAction';
import { useClockValue } from '@/hooks/useClockValue';
import { useAppServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { ApiError } from '@/lib/api/apiClient';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { SignInError } from './SignInError';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { auth, adapters } = useAppServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(signInInputSchema),
    defaultValues: { email, code: '' },
  });
  const [error, setError] = useState<unknown>(null);
  const [retryAtMs, setRetryAtMs] = useState(0);
  const waitS = useClockValue((nowMs) => Math.max(0, Math.floor((retryAtMs - nowMs) / SECOND_MS)));

  function showFailure(failure: unknown): void {
    setError(failure);
    if (failure instanceof ApiError && failure.retryAfterS > 0)
      setRetryAtMs(adapters.clock.getNow().getTime() + failure.retryAfterS * SECOND_MS);
  }

  const signIn = useSubmit(handleSubmit, ({ code }) => auth.signIn(email, code).catch(showFailure));
  const resend = useAction(() => {
    setError(null);
    reset();
    return auth.requestCode(email).catch(setError);
  });

  return (
    <>
      <TextField
        control={control}
        name="code"
        label="Sign-in code"
        hint={`Enter the 6 digits that we sent to ${email}.`}
        isIdentifier
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={signIn.run}
      />
      <SignInError error={error} />
      <Button
        label={waitS > 0 ? `Wait ${waitS} s` : 'Sign in'}
        variant="primary"
        isDisabled={waitS > 0}
        isBusy={signIn.isPending}
        onPress={signIn.run}
      />
      <Row>
        <Button fill label="Send a new code" isBusy={resend.isPending} onPress={resend.run} />
        <Button fill label="Change e-mail" onPress={onChangeEmail} />
      </Row>
    </>
  );
}
