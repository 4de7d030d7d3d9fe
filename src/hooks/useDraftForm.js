import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createDocumentId } from '../api/requests.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { deleteDraft, readDraft, writeDraft } from '../utils/draftStorage.js';
import { getUserStorageKey } from '../utils/storageKeys.js';
import { useWrite } from './useWrite.js';

/**
 * A react-hook-form form whose input survives a failed submission and a restart.
 * @param {object} options
 * @param {string} options.draftName Unique per form and edited document; constant while mounted.
 * @param {import('zod').ZodType} options.schema
 * @param {object} options.defaultValues JSON values.
 * @param {(values: object) => object} [options.selectRestoredValues] Chooses what to keep of a saved draft.
 * @param {(values: object, draft: { requestId: string }) => Promise<unknown>} options.onSubmit Receives the
 *   schema's output. `requestId` is stable until the draft is discarded: use it as the new document's id.
 * @param {(result: unknown) => void} [options.onSuccess] Called after the draft is removed.
 */
export function useDraftForm({
  draftName,
  schema,
  defaultValues,
  selectRestoredValues = (values) => values,
  onSubmit,
  onSuccess,
}) {
  const { backend, storage } = useServices();
  const [storageKey] = useState(() =>
    getUserStorageKey(useSessionStore.getState().authUser.id, `draft:${draftName}`),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [draft, setDraft] = useState(null);

  const restoreDraft = useEffectEvent((stored) => {
    if (stored) {
      form.reset({ ...defaultValues, ...selectRestoredValues(stored.values) }, { keepDefaultValues: true });
    }
    setDraft({ requestId: stored?.requestId ?? createDocumentId(backend), isRestored: Boolean(stored) });
  });

  useEffect(() => {
    readDraft(storage, storageKey).then((stored) => restoreDraft(stored));
  }, [storage, storageKey]);

  const saveDraft = () =>
    writeDraft(storage, storageKey, { requestId: draft.requestId, values: form.getValues() });

  // Only a field change carries `name`; a reset does not.
  useEffect(() =>
    form.subscribe({ formState: { values: true }, callback: ({ name }) => name && draft && saveDraft() }),
  );

  async function removeDraft() {
    setDraft({ requestId: createDocumentId(backend), isRestored: false });
    await deleteDraft(storage, storageKey);
  }

  const { run, isPending } = useWrite(
    form.handleSubmit(async (values) => {
      await saveDraft();
      const result = await onSubmit(values, { requestId: draft.requestId });
      await removeDraft();
      onSuccess?.(result);
    }),
  );

  return {
    ...form,
    isPending,
    isReady: draft !== null,
    isRestored: draft?.isRestored ?? false,
    requestId: draft?.requestId,
    saveDraft,
    submit: () => draft && run(),
    discardDraft() {
      form.reset(defaultValues);
      return removeDraft();
    },
  };
}
