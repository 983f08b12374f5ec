import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, DateField, FoldingSection, SearchSelect, TextField } from '../components/kit';

const CAPITALS = { autoCapitalize: 'characters' };
const KEYBOARDS = {
  digits: { inputMode: 'numeric' },
  months: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  latinCode: CAPITALS,
  cyrillicCode: CAPITALS,
  freeCode: CAPITALS,
  latinName: CAPITALS,
  cyrillicName: CAPITALS,
};

function SheetField({ control, field, autoFocus, describeError, onEdit }) {
  const { field: bound, fieldState } = useController({ control, name: field.name });
  // Half a number always looks unusual, so a warning waits until the field is left.
  const [isTyping, setTyping] = useState(false);
  const change = (value) => {
    bound.onChange(value);
    onEdit();
  };
  const shared = {
    testID: `field-${field.name}`,
    label: field.needed ? `${field.label}\u00a0*` : field.label,
    hint: field.hint,
    error: fieldState.error && describeError(fieldState.error.message),
    warning: isTyping ? null : field.warning,
    value: bound.value,
  };
  if (field.options) {
    const Picker = field.input === 'choice' ? ChoiceField : SearchSelect;
    return <Picker {...shared} options={field.options} onChange={change} />;
  }

  const type = (text) => {
    setTyping(true);
    change(text);
  };
  const leave = () => {
    // Show the value as it will be stored.
    if (isTyping && field.tidied !== bound.value) change(field.tidied);
    setTyping(false);
    bound.onBlur();
  };
  const Input = field.input === 'date' ? DateField : TextField;
  return (
    <Input {...shared} {...KEYBOARDS[field.input]} autoFocus={autoFocus} onChange={type} onBlur={leave} />
  );
}

function progressBadge(fields) {
  const filled = fields.filter(({ tidied }) => tidied !== '');
  const hasGaps = fields.some((field) => field.needed && !filled.includes(field));
  const restingTone = filled.length > 0 ? 'brand' : 'muted';
  return { label: `${filled.length}/${fields.length}`, tone: hasGaps ? 'warning' : restingTone };
}

/**
 * Draws a react-hook-form `form` from a description, and knows no field by name. `sections` is
 * `[{name, title, fields}]`; a field is `{name, input, label, hint, options, needed, tidied, warning}`.
 */
export function FieldSheet({ form, sections, focus, describeError, onEdit }) {
  const { errors } = form.formState;
  return sections.map(({ name, title, fields }) => (
    <FoldingSection
      key={name}
      testID={`section-${name}`}
      title={title}
      badge={progressBadge(fields)}
      startOpen={fields.some((field) => field.needed || field.name === focus)}
      forceOpen={fields.some((field) => errors[field.name])}
    >
      {fields.map((field) => (
        <SheetField
          key={field.name}
          control={form.control}
          autoFocus={field.name === focus}
          {...{ field, describeError, onEdit }}
        />
      ))}
    </FoldingSection>
  ));
}
