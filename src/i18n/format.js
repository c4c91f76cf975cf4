import i18next from 'i18next';
import moment from 'moment';

const EIQ_DIGIT_COUNT = 4;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

// These read the current language. A component that calls them also calls
// useTranslation, so that it renders again when the language changes.

export const formatDate = value => moment(value).format('LL');
export const formatShortDate = value => moment(value).format('ll');
export const formatTime = value => moment(value).format('LT');
export const formatDateTime = value => moment(value).format('llll');

/** Formats `seconds` as m:ss. */
export const formatClipTime = seconds =>
  moment.utc(Math.round(seconds) * 1000).format('m:ss');

export const formatByteCount = byteCount =>
  byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;

/** Rounds an interval's number up to hundredths, so that it never reads as shorter. */
export const roundIntervalAmount = amount =>
  // `toFixed` drops the binary error that would make 1.1 into 1.11.
  Math.ceil(Number((amount * 100).toFixed(6))) / 100;

/** Rounds a Field EIQ to the digits that fit its column. */
export const roundEiq = fieldEIQ =>
  Number(fieldEIQ.toPrecision(EIQ_DIGIT_COUNT));

/** Formats an interval's number ("3 days"), or returns null if it has none. */
export const formatIntervalAmount = ({ amount, unit }) =>
  amount === null
    ? null
    : i18next.t(`interval.${unit}`, { count: roundIntervalAmount(amount) });

/** Formats a PHI or REI with its note, or as "See label" if it has neither. */
export const formatInterval = interval =>
  [formatIntervalAmount(interval), interval.note].filter(Boolean).join(' · ') ||
  i18next.t('seeLabel');

/** Formats a fact from the label, such as the rate, or "See label" if it is blank. */
export const formatLabelText = text => text?.trim() || i18next.t('seeLabel');

export const formatRating = rating =>
  i18next.t(rating === null ? 'rating.none' : `rating.${rating}`);

/**
 * Formats groups as "FRAC 7, FRAC 11". "Unknown group" is added if there are
 * none, or if `hasUnknownGroup`.
 */
export const formatGroups = (groups, hasUnknownGroup = false) =>
  [
    ...groups.map(({ scheme, code }) => `${scheme ?? ''} ${code}`.trim()),
    ...(hasUnknownGroup || groups.length === 0
      ? [i18next.t('unknownGroup')]
      : []),
  ].join(', ');

/** Formats the names of an ingredient's `groups` and its Field EIQ, where known. */
export const formatIngredientDetails = ({ fieldEIQ }, groups) =>
  [
    ...groups.map(group => group.label),
    typeof fieldEIQ === 'number' &&
      i18next.t('reader:product.eiq', { value: roundEiq(fieldEIQ) }),
  ]
    .filter(Boolean)
    .join(' · ');
