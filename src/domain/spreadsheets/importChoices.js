export const NEW_CHOICE_ID = 'new';

// The editor resolves these with the choices that `getNeededChoices` names.
const CHOICE_PROBLEM_CODES = ['missing_crop_column', 'missing_pest_column'];

export const hasColumn = (layout, ...fields) =>
  layout.columns.some(column => fields.includes(column.field));

/** Returns which of "crop", "pest", "kind" and "ratingScale" the file leaves to the editor. */
export const getNeededChoices = (layout, { headingField }) =>
  Object.entries({
    crop: ['crop', 'cropId'],
    pest: ['pest', 'pestId', 'pestRating'],
    kind: ['kind'],
  })
    .filter(
      ([name, fields]) =>
        name !== headingField && !hasColumn(layout, ...fields),
    )
    .map(([name]) => name)
    .concat(layout.isRatingScaleAmbiguous ? ['ratingScale'] : []);

export const getMissingChoices = (layout, options) => {
  const values = { ...options, kind: options.kind ?? layout.suggestedKind };
  return getNeededChoices(layout, options).filter(
    name => !String(values[name] ?? '').trim(),
  );
};

/** Returns the problems that only another mapping, sheet or file resolves. */
export const getLayoutBlockers = layout =>
  layout.problems.filter(
    ({ severity, code }) =>
      severity === 'file' && !CHOICE_PROBLEM_CODES.includes(code),
  );

/** Returns `options` without the choices that the file's columns now make. */
export const getEffectiveOptions = (layout, options) => {
  const neededChoices = getNeededChoices(layout, options);
  const unneededChoices = ['crop', 'pest', 'kind'].filter(
    name => !neededChoices.includes(name),
  );
  return {
    ...options,
    ...Object.fromEntries(unneededChoices.map(name => [name, null])),
  };
};

export const getOpenQuestions = (questions, answers) =>
  questions.filter(question => answers[question.id] === undefined);

const getOnlyStoredChoiceId = ({ choices }) =>
  choices.length === 2 ? choices[0].id : undefined;

// A near match is never accepted in bulk.
const BULK_ANSWERS = {
  replaceRates: { type: 'newRate', getChoiceId: getOnlyStoredChoiceId },
  addRates: { type: 'newRate', getChoiceId: () => NEW_CHOICE_ID },
  addNames: { type: 'nearMatch', getChoiceId: () => NEW_CHOICE_ID },
};

/** Returns `{ name, answers, count }` for each way to answer several open questions at once. */
export const getBulkAnswers = openQuestions =>
  Object.entries(BULK_ANSWERS)
    .map(([name, { type, getChoiceId }]) => {
      const entries = openQuestions
        .filter(question => question.type === type && getChoiceId(question))
        .map(question => [question.id, getChoiceId(question)]);
      return {
        name,
        answers: Object.fromEntries(entries),
        count: entries.length,
      };
    })
    .filter(({ count }) => count > 1);
