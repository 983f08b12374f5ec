export const questionLabel = (t, { name }) => t([`forms.questions.${name}`, `documents.fields.${name}`]);
