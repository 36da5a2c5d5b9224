import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { type Action, useAction } from './useAction';

/** An action that validates a form, and passes its parsed values to `perform`. */
export function useSubmit<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  perform: (values: Output) => Promise<unknown>,
): Action {
  const action = useAction(perform);
  return { ...action, run: () => void handleSubmit((values) => action.run(values))() };
}
