import type { ApiSchemas } from '@okolo/common/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { postJson } from '../../lib/apiClient';
import { getApiError } from '../../lib/apiErrors';
import type { NoticeDraft, PushNotice } from './notice';

/** Every attempt has the same idempotency key, so a double click or a retry sends one notice. */
export function useSendNotice() {
  const queryClient = useQueryClient();
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.randomUUID());

  return useMutation({
    mutationFn: (draft: NoticeDraft) => {
      const input: ApiSchemas['PushNoticeInput'] = { ...draft, idempotencyKey };
      return postJson<PushNotice>('/push', input);
    },
    onError: error => {
      // A request that timed out may have been stored, which the history then shows.
      void queryClient.invalidateQueries({ queryKey: ['push'] });
      // The text was edited after such a request. Confirming again sends it as a second notice.
      if (getApiError(error)?.code === 'notice_already_sent') {
        setIdempotencyKey(crypto.randomUUID());
      }
    },
  });
}
