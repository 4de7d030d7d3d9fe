import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createDocumentId } from '../api/requests.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { getUserStorageKey } from '../utils/storageKeys.js';
import { useWrite } from './useWrite.js';

const DRAFT_FORMAT_VERSION = 1;

// A storage failure leaves the form usable, without a draft.
const logStorageError = (error) => console.warn('Draft storage failed', error);

/**
 * A react-hook-form form whose input survives a failed submission and a restart.
 * @param {object} options
 * @param {string} options.draftName Unique per form and edited document; constant while mounted.
 * @param {import('zod').ZodType} options.schema
 * @param {object} options.defaultValues JSON values.
 * @param {(values: object, draft: { requestId: string }) => Promise<unknown>} options.onSubmit Receives the
 *   schema's output. `requestId` is stable until the draft is discarded: use it as the new document's id.
 * @param {(result: unknown) => void} [options.onSuccess] Called after the draft is removed.
 */
export function useDraftForm({ draftName, schema, defaultValues, onSubmit, onSuccess }) {
  const { backend, storage } = useServices();
  const [storageKey] = useState(() =>
    getUserStorageKey(useSessionStore.getState().authUser.id, `draft:${draftName}`),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    storage
      .getItem(storageKey)
      .then(JSON.parse)
      .catch(logStorageError)
      .then((stored) => {
        if (stored) form.reset({ ...form.getValues(), ...stored.values }, { keepDefaultValues: true });
        setDraft({ requestId: stored?.requestId ?? createDocumentId(backend), isRestored: Boolean(stored) });
      });
  }, [backend, form, storage, storageKey]);

  function saveDraft() {
    const stored = { version: DRAFT_FORMAT_VERSION, requestId: draft.requestId, values: form.getValues() };
    return storage.setItem(storageKey, JSON.stringify(stored)).catch(logStorageError);
  }

  // Only a field change carries `name`; a reset does not.
  useEffect(() =>
    form.subscribe({ formState: { values: true }, callback: ({ name }) => name && draft && saveDraft() }),
  );

  async function removeDraft() {
    setDraft({ requestId: createDocumentId(backend), isRestored: false });
    await storage.removeItem(storageKey).catch(logStorageError);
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
