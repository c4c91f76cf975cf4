import { ApiError } from './client';

// A captive portal answers 200 with HTML, so a status alone proves nothing.

/** Returns the `field` of a JSON reply, or throws if the reply has none. */
export const requireField = ({ status, data }, field) => {
  if (data?.[field] === undefined) {
    throw new ApiError('response', { status });
  }
  return data[field];
};

export const requireList = ({ status, data }) => {
  if (!Array.isArray(data)) {
    throw new ApiError('response', { status });
  }
  return data;
};
