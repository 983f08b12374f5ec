import { yupResolver } from '@hookform/resolvers/yup';
import { dequal } from 'dequal/lite';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { DOCUMENT_SPECS, editorSchema, readValue } from '../../../domain/documents/index.js';
import { useDrafts } from '../../hooks/documents/useDrafts';

const byName = (values, valueOf) =>
  Object.fromEntries(Object.keys(values ?? {}).map((name) => [name, valueOf(name)]));

/**
 * The form over `stored` values. A draft holds only the fields that the worker changed, so an edit
 * that arrives from another phone meanwhile shows up in the rest and is not overwritten. `typedOver` holds, for
 * each changed field, the stored value that the worker saw when they began to change it.
 */
export function useDocumentForm({ type, id, stored, draft, today }) {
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

  const [found, keepTypedOver] = useDrafts(`typedOver:${type}`);
  // A draft of release 0.2.0 does not say what it replaced, so nothing counts as seen.
  const typedOver = useRef(byName(draft, (name) => found[id]?.[name] ?? null));

  /** Keeps `typedOver` in step with the draft, which is null once there is none. */
  function noteDraft(typed) {
    const seen = typedOver.current;
    typedOver.current = byName(typed, (name) => (name in seen ? seen[name] : (stored[name] ?? null)));
    if (!dequal(typedOver.current, seen)) keepTypedOver(id, typed && typedOver.current);
  }

  /** The stored values as the worker saw them. */
  const seenValues = () => ({ ...stored, ...typedOver.current });

  // Changed fields in which another phone has since saved a third value.
  const overtaken = DOCUMENT_SPECS[type].fields.filter((field) => {
    const value = stored[field.name];
    return (
      value !== undefined &&
      value !== seenValues()[field.name] &&
      value !== readValue(field, form.getValues(field.name))
    );
  });

  return { form, changes, fill, noteDraft, seenValues, overtaken };
}
