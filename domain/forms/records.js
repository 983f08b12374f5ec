import { mixed, object, string } from 'yup';

export const FORM_NAMES = ['arrival', 'patent', 'workPermit'];
/** The draft that holds the answers which several forms, or a form and the CV, have in common. */
export const SHARED_DRAFT = 'shared';

export const textByName = mixed(
  (values) => typeof values === 'object' && Object.values(values).every((value) => typeof value === 'string'),
);

export const recordSchemas = {
  // Its id is its template. Half-typed values are kept too: it is the preview that refuses them.
  formDraft: object({
    template: string()
      .required()
      .oneOf([...FORM_NAMES, SHARED_DRAFT]),
    values: textByName.required(),
    // What the papers said when each answer was typed (answers.js).
    grounds: textByName,
    generatedAt: string().nullable().max(40),
  }),
};
