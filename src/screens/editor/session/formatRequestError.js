import i18next from 'i18next';

const DEFAULT_RETRY_SECONDS = 60;

const ERROR_NAMES_BY_STATUS = {
  401: 'refused',
  413: 'tooLarge',
  422: 'invalid',
  429: 'throttled',
  503: 'unavailable',
};

const getErrorName = ({ kind, status }) => {
  if (kind === 'network' || kind === 'timeout') {
    return kind;
  }
  return ERROR_NAMES_BY_STATUS[status] ?? 'unexpected';
};

export const isCanceled = error => error.kind === 'canceled';

/** Describes a failed editor request, and what to do about it. */
export const formatRequestError = error =>
  i18next.t(`editor:session.errors.${getErrorName(error)}`, {
    count: error.body?.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS,
  });
