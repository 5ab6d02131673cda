import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isRefusal } from './errors';
import type { RequestOptions } from './httpClient';
import { invalidateResources, type Resource } from './resources';
import { useStepUp } from './useStepUp';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface ApiMutationOptions<Result, Variables> {
  request: (variables: Variables, options: RequestOptions) => Promise<Result>;
  /** Refetched after every outcome, because a write without a response may have committed. */
  invalidates: readonly Resource[];
  /** If set, device authentication with this prompt comes before the request. */
  stepUpPrompt?: string;
  onSuccess?: (result: Result, variables: Variables) => unknown;
}

/** A write that keeps its idempotency key until the server has accepted or refused it. */
export function useApiMutation<Result, Variables = void>({
  request,
  invalidates,
  stepUpPrompt,
  onSuccess,
}: ApiMutationOptions<Result, Variables>): ApiMutation<Result, Variables> {
  const queryClient = useQueryClient();
  const requestStepUpToken = useStepUp();
  const idempotencyKey = useRef<string>(undefined);

  return useMutation({
    mutationFn: async (variables) => {
      idempotencyKey.current ??= randomUUID();
      const options: RequestOptions = { idempotencyKey: idempotencyKey.current };
      if (stepUpPrompt) {
        options.stepUpToken = await requestStepUpToken(stepUpPrompt);
      }
      return request(variables, options);
    },
    onSuccess,
    onSettled: (_result, error) => {
      if (!error || isRefusal(error)) {
        idempotencyKey.current = undefined;
      }
      invalidateResources(queryClient, invalidates);
    },
  });
}
