import { useMutation, useQueryClient } from '@tanstack/react-query';

import { translateError } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';

interface ApiActionOptions<Result, Input> {
  successMessage?: string;
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default, which shows the error in a snackbar. */
  onError?: (error: unknown, input: Input) => void;
}

export interface ApiAction<Input> {
  run: (input: Input) => void;
  isPending: boolean;
}

/** Runs a write from a button. `isPending` stays true until the screen shows the refreshed data. */
export function useApiAction<Result, Input = void>(
  request: (input: Input) => Promise<Result>,
  { successMessage, onSuccess, onError }: ApiActionOptions<Result, Input> = {},
): ApiAction<Input> {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: request,
    onSuccess: async (result, input) => {
      await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      if (successMessage) showSnackbar(successMessage);
      onSuccess?.(result, input);
    },
    onError: onError ?? ((error) => showSnackbar(translateError(error))),
  });
  return { run: mutate, isPending };
}
