import { ChoiceField, Stack } from '../../components/kit';

/** The frame of a question in a review, amber until it is answered. */
export const Question = ({ isAnswered, ...rest }) => (
  <Stack
    backgroundColor={isAnswered ? '$page' : '$warningTint'}
    borderRadius="$true"
    padding={12}
    gap="$sm"
    {...rest}
  />
);

/** A question with no default. `yes` and `no` are `{label, hint}`, and `value` is undefined until one is chosen. */
export function YesOrNo({ yes, no, value, onChange, ...field }) {
  const options = [
    { value: true, ...yes },
    { value: false, ...no },
  ];
  return (
    <Question isAnswered={value !== undefined}>
      <ChoiceField {...field} {...{ options, value, onChange }} />
    </Question>
  );
}
