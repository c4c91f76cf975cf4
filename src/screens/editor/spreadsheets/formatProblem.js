import i18next from 'i18next';
import { BYTES_PER_MEGABYTE } from '../../../domain/validation/limits';
import { formatRequestError } from '../session/formatRequestError';

export const formatField = field =>
  i18next.t(`editor:spreadsheets.fields.${field ?? 'none'}`);

/** Words the cause of a problem. A code from a newer server keeps its English message. */
export const formatProblem = ({ code, values, message }) => {
  const key = `editor:spreadsheets.problems.${code}`;
  return i18next.exists(key)
    ? i18next.t(key, { ...values, field: formatField(values.field) })
    : message;
};

export const formatProblemLocation = ({ row, column, header }) =>
  row
    ? i18next.t(`editor:spreadsheets.location.${column ? 'cell' : 'row'}`, {
        row,
        column,
        header,
      })
    : null;

/** Words a refused file, a failure on the device or a failed request. */
export const formatSpreadsheetError = error => {
  const { code, limit, issues } = error.body ?? {};
  const key = `editor:spreadsheets.errors.${code}`;
  return i18next.exists(key)
    ? i18next.t(key, {
        limit,
        megabytes: limit / BYTES_PER_MEGABYTE,
        row: issues?.[0].rowIndex + 1,
      })
    : formatRequestError(error);
};
