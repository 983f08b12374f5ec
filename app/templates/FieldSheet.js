import { useFormState } from 'react-hook-form';
import { FoldingSection } from '../components/kit';
import { Deferred } from './Deferred';
import { SheetField } from './SheetField';
import { useLiveValues } from './useLiveValues';

const FIELDS_IN_SIGHT = 3;

const isTickBox = ({ options }) => options?.length === 1;

function progressOf(fields, stateOf, typed) {
  const states = fields
    .map((field) => ({ ...stateOf(field, typed), isTickBox: isTickBox(field) }))
    // An unticked box is an answer, not a gap.
    .filter(({ absent, isTickBox, tidied }) => !absent && !(isTickBox && tidied === ''));
  const filled = states.filter(({ tidied }) => tidied !== '');
  const hasGaps = states.some(({ needed, tidied }) => needed && tidied === '');
  const restingTone = filled.length > 0 ? 'brand' : 'muted';
  return {
    badge: { label: `${filled.length}/${states.length}`, tone: hasGaps ? 'warning' : restingTone },
    isNeeded: states.some(({ needed }) => needed),
  };
}

// The fields come in as children, so a change of the badge does not render them again.
function SheetSection({ form, section: { name, title, fields, startOpen }, focus, stateOf, children }) {
  const names = fields.map((field) => field.name);
  const { errors } = useFormState({ control: form.control, name: names, exact: true });
  const { badge, isNeeded } = useLiveValues(form, (typed) => progressOf(fields, stateOf, typed));
  return (
    <FoldingSection
      testID={`section-${name}`}
      {...{ title, badge }}
      startOpen={startOpen || isNeeded || names.includes(focus)}
      forceOpen={names.some((each) => errors[each])}
    >
      {children}
    </FoldingSection>
  );
}

/**
 * Draws a react-hook-form `form` from a description, and knows no field by name. `sections` is
 * `[{name, title, startOpen, fields}]`, and a field is `{name, input, label, hint, options, masks}`.
 * What depends on the typed values, `{needed, absent, tidied, hint, spot, warning}`, comes by field name from
 * `statesOf(typed)`, or else stands on the field itself. `focus` names the field to open at.
 * `onTyped(name)` is called when a field is left after typing, and answers true if it has rewritten that field.
 */
export function FieldSheet({ form, sections, statesOf, focus, describeError, onEdit, onTyped }) {
  function stateOf(field, typed) {
    const { needed, absent, tidied, hint, spot, warning } = statesOf ? statesOf(typed)[field.name] : field;
    return { needed, absent, tidied, hint, spot, warning };
  }
  // What comes in late would push a field that has been scrolled to out of sight.
  const atFirst = (count) => (focus ? Infinity : count);
  const sheets = sections.map((section, index) => (
    <SheetSection key={section.name} {...{ form, section, focus, stateOf }}>
      <Deferred after={index === 0 ? atFirst(FIELDS_IN_SIGHT) : Infinity}>
        {section.fields.map((field) => (
          <SheetField
            key={field.name}
            isFocused={field.name === focus}
            {...{ form, field, stateOf, describeError, onEdit, onTyped }}
          />
        ))}
      </Deferred>
    </SheetSection>
  ));
  return <Deferred after={atFirst(1)}>{sheets}</Deferred>;
}
