import i18next from 'i18next';
import { ELLIPSIS, getExcerpts, trimExcerpt } from '../../domain/diff/excerpts';
import { needsLabelCheck } from '../../domain/diff/safety';
import { PEST_TEXT_FIELDS } from '../../domain/editing/pests';
import { formatInterval, formatRating } from '../../i18n/format';

const MEDIA_FIELDS = ['imageKey', 'thumbKey', 'audioKey', 'key'];
const MAX_LISTED_NAMES = 4;

const t = (key, values) => i18next.t(`editor:changes.${key}`, values);

export const formatTitle = parts => parts.join(' · ');

/** A field that a later release added is shown under its own name. */
export const formatFieldName = field =>
  i18next.t([`editor:changes.fields.${field}`, `editor:fields.${field}`], {
    defaultValue: field,
  });

const formatValue = (field, value) => {
  if (field === 'rating') {
    return formatRating(value);
  }
  if (value === null) {
    return t('blank');
  }
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'yes' : 'no');
  }
  if (field === 'toxicity' || field === 'beeToxicity') {
    return i18next.t(`toxicity.${value}`);
  }
  if (field === 'kind') {
    return i18next.t(`kind.${value}`);
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
};

/** Returns `{ label, before, after }` as text, for a `field` or `interval` detail. */
export const formatValues = ({ type, field, before, after }) => {
  const values = PEST_TEXT_FIELDS.includes(field)
    ? getExcerpts(before, after)
    : { before, after };
  const format = value =>
    type === 'interval' ? formatInterval(value) : formatValue(field, value);
  return {
    label: formatFieldName(field),
    before: format(values.before),
    after: format(values.after),
  };
};

const formatNames = names =>
  names.length > MAX_LISTED_NAMES
    ? t('andMore', {
        names: names.slice(0, MAX_LISTED_NAMES - 1).join(', '),
        count: names.length - MAX_LISTED_NAMES + 1,
      })
    : names.join(', ');

const getFieldAction = ({ before, after }) => {
  if (before === null) {
    return 'added';
  }
  return after === null ? 'removed' : 'updated';
};

export const formatRemark = (detail, isForReader) => {
  const trend = detail.trend && t(`trends.${detail.trend}`);
  const remarks = [
    trend,
    !isForReader && needsLabelCheck(detail) && t('check'),
  ];
  return remarks.filter(Boolean).join(', ');
};

/**
 * Returns one line of a description: `{ label }` alone for a sentence, with
 * `after` for a new value, and with `before` and `remark` for a changed one.
 */
export const formatDetail = (detail, isForReader) => {
  const { type, field } = detail;
  if (type === 'count') {
    return { label: t(`counts.${field}`, { count: detail.count }) };
  }
  if (type === 'namesake' || type === 'omission') {
    return { label: t(`${type}s.${field}`) };
  }
  if (type === 'links') {
    return { label: t(`links.${field}`, { names: formatNames(detail.names) }) };
  }
  if (
    MEDIA_FIELDS.includes(field) ||
    (isForReader && PEST_TEXT_FIELDS.includes(field))
  ) {
    const values = { field: formatFieldName(field) };
    return { label: t(`fieldActions.${getFieldAction(detail)}`, values) };
  }
  const { label, before, after } = formatValues(detail);
  if (before === ELLIPSIS || after === ELLIPSIS) {
    return before === ELLIPSIS
      ? { label: t('textAdded', { field: label }), after: trimExcerpt(after) }
      : {
          label: t('textRemoved', { field: label }),
          after: trimExcerpt(before),
        };
  }
  return detail.isNew
    ? { label, after }
    : { label, before, after, remark: formatRemark(detail, isForReader) };
};

/** Reads a line aloud, where an arrow means nothing. */
export const formatSpokenLine = ({ label, before, after, remark }) =>
  before === undefined
    ? [label, after].filter(Boolean).join(' ')
    : [t('spoken', { label, before, after }), remark]
        .filter(Boolean)
        .join(', ');
