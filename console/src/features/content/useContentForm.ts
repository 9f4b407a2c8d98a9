import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';

import { apiClient, getOptionalJson, postJson, putJson } from '../../lib/apiClient';
import { applyFieldErrors } from '../../lib/apiErrors';
import { applySavedValues } from '../../lib/applySavedValues';
import type { ContentItem, ContentStatus, ContentType } from './contentType';

export interface ContentFormOptions<Item extends ContentItem, Values extends FieldValues> {
  type: ContentType<Item>;
  /** Receives undefined for a new item. */
  toFormValues: (item: Item | undefined) => Values;
  /** Builds the request body, without `status` and `revision`. */
  toInput: (values: Values) => object;
}

interface SaveRequest<Values> {
  values: Values;
  status: ContentStatus;
  /** Saves over another editor's change, or recreates the item if it was deleted. */
  shouldOverwrite: boolean;
}

export function useContentForm<Item extends ContentItem, Values extends FieldValues>(
  { type, toFormValues, toInput }: ContentFormOptions<Item, Values>,
  initialItem: Item | undefined,
) {
  const { t } = useTranslation('content');
  const navigate = useNavigate();
  const [savedItem, setSavedItem] = useState(initialItem);
  const itemPath = `${type.path}/${savedItem?.id}`;

  // `status` is a form value so that field rules can depend on it.
  const createValues = (item: Item | undefined) => ({
    ...toFormValues(item),
    status: item?.status ?? 'draft',
  });
  const form = useForm<Values>({
    defaultValues: createValues(initialItem) as DefaultValues<Values>,
  });

  const saveMutation = useMutation({
    mutationFn: async ({ values, status, shouldOverwrite }: SaveRequest<Values>) => {
      const baseItem = shouldOverwrite ? await getOptionalJson<Item>(itemPath) : savedItem;
      const input = { ...toInput(values), status };
      return baseItem
        ? putJson<Item>(itemPath, { ...input, revision: baseItem.revision })
        : postJson<Item>(type.path, input);
    },
    onSuccess: (item, { values }) => {
      toast.success(t(`form.saved.${item.status}`));
      setSavedItem(item);
      applySavedValues(form, values, createValues(item));
    },
    onError: error => applyFieldErrors(form, error),
  });

  const deleteMutation = useMutation({
    mutationFn: () => apiClient.delete(itemPath, { params: { revision: savedItem?.revision } }),
    onSuccess: () => {
      toast.success(t('form.deleted'));
      void navigate(type.path, { replace: true });
    },
  });

  function redirectToCreatedItem(item: Item): void {
    if (item.id !== savedItem?.id) {
      void navigate(`${type.path}/${item.id}`, { replace: true, preventScrollReset: true });
    }
  }

  function saveItem(status: ContentStatus, { shouldOverwrite = false } = {}): void {
    saveMutation.reset();
    form.clearErrors();
    form.setValue('status' as Path<Values>, status as PathValue<Values, Path<Values>>);
    void form.handleSubmit(values =>
      // A callback passed to `mutate` is skipped if the editor has left the page meanwhile.
      saveMutation.mutate(
        { values, status, shouldOverwrite },
        { onSuccess: redirectToCreatedItem },
      ),
    )();
  }

  return { form, savedItem, saveItem, saveMutation, deleteMutation };
}
