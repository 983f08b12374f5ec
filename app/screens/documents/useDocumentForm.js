import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { DOCUMENT_SPECS, editorSchema } from '../../../domain/documents/index.js';

/**
 * The form over `stored` values. A draft holds only the fields that the worker changed, so an edit
 * that arrives from another phone meanwhile shows up in the rest and is not overwritten.
 */
export function useDocumentForm({ type, stored, draft, today }) {
  const untouched = Object.fromEntries(
    DOCUMENT_SPECS[type].fields.map(({ name }) => [name, String(stored[name] ?? '')]),
  );
  const resolver = useMemo(() => yupResolver(editorSchema(type, today)), [type, today]);
  const form = useForm({
    resolver,
    mode: 'onBlur',
    values: untouched,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  const [restoredDraft] = useState(draft);
  const { setValue } = form;
  useEffect(() => {
    Object.entries(restoredDraft ?? {}).forEach(([name, text]) =>
      setValue(name, text, { shouldDirty: true }),
    );
  }, [restoredDraft, setValue]);

  /** The fields that differ from what is stored, or null. */
  function changes() {
    const changed = Object.entries(form.getValues()).filter(([name, text]) => text !== untouched[name]);
    return changed.length > 0 ? Object.fromEntries(changed) : null;
  }

  return {
    form,
    typed: form.watch(),
    changes,
    isDirty: form.formState.isDirty,
    wasRestored: Boolean(restoredDraft),
  };
}
