import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect, useMemo } from 'react';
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

  const { setValue } = form;
  /** Puts values into the form as if they had been typed. */
  const fill = useCallback(
    (values) =>
      Object.entries(values).forEach(([name, value]) =>
        setValue(name, String(value ?? ''), { shouldDirty: true }),
      ),
    [setValue],
  );
  useEffect(() => fill(draft ?? {}), [draft, fill]);

  /** The fields that differ from what is stored, or null. */
  function changes() {
    const changed = Object.entries(form.getValues()).filter(([name, text]) => text !== untouched[name]);
    return changed.length > 0 ? Object.fromEntries(changed) : null;
  }

  return { form, changes, fill, isDirty: form.formState.isDirty };
}
