import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldWarning, readValue } from '../../../domain/documents/index.js';
import { answerOf, answerProblem, QUESTIONS } from '../../../domain/forms/index.js';
import { questionLabel } from '../../components/forms/questionLabel';
import { useFormat } from '../../hooks/useFormat';
import { FieldSheet } from '../FieldSheet';
import { problemText } from '../../components/forms/wording';

const byName = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

function checkAnswers(typed, situation) {
  const errors = Object.entries(typed).flatMap(([name, text]) => {
    const message = answerProblem(QUESTIONS[name], readValue(QUESTIONS[name], text), situation);
    return message ? [[name, { type: 'answer', message }]] : [];
  });
  return { values: typed, errors: Object.fromEntries(errors) };
}

/** Asks `questions`, and hands each change to `onChange` as `{name: value}`, read as it will be stored. */
export function QuestionSheet({ questions, situation, focus, onChange }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const form = useForm({
    mode: 'onTouched',
    resolver: checkAnswers,
    context: situation,
    // Every question, because one answer can bring others into view.
    defaultValues: byName(Object.keys(QUESTIONS), (name) => answerOf(name, situation)),
  });
  const typed = form.watch();
  const read = (name, text) => readValue(QUESTIONS[name], text);

  // Only what the worker changed is stored, so the rest goes on following the documents.
  const reported = useRef(form.formState.defaultValues);
  const edited = useRef(new Set());
  function onEdit() {
    const current = form.getValues();
    const changed = Object.keys(current).filter((name) => current[name] !== reported.current[name]);
    reported.current = { ...current };
    changed.forEach((name) => edited.current.add(name));
    onChange(byName(changed, (name) => read(name, current[name])));
  }

  // One answer can change what stands in for another, as a new address does the previous one.
  useEffect(() => {
    for (const name of Object.keys(QUESTIONS)) {
      const value = answerOf(name, situation);
      if (edited.current.has(name) || situation.answers[name] || value === reported.current[name]) continue;
      reported.current = { ...reported.current, [name]: value };
      form.setValue(name, value);
    }
  }, [situation, form]);

  function describe(question) {
    const { name, input, options } = question;
    const tidied = read(name, typed[name]);
    const warning = fieldWarning(question, { [name]: tidied }, situation);
    const optionOf = (value) => ({
      value,
      label: t([`forms.options.${value}`, `documents.options.${value}`]),
    });
    return {
      name,
      input,
      tidied,
      masks: question.masks,
      label: questionLabel(t, question),
      hint: i18n.exists(`forms.hints.${name}`) ? t(`forms.hints.${name}`) : null,
      options: input === 'country' ? format.countryOptions : options?.map(optionOf),
      needed: question.required,
      warning: warning && t(`documents.warnings.${warning}`),
    };
  }

  return (
    <FieldSheet
      {...{ form, focus, onEdit }}
      sections={[{ name: 'answers', title: t('forms.sections.person'), fields: questions.map(describe) }]}
      describeError={(code) => problemText(t, code)}
    />
  );
}
