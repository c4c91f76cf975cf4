import { fetchPublishedVersion } from '../../../dev/apiServer.mjs';

export const fetchLatestBundle = async ({ apiUrl }) => {
  const version = await fetchPublishedVersion(apiUrl);
  return (await fetch(`${apiUrl}/bundle/${version}`)).json();
};
