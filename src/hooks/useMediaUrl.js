import useServices from './useServices';

/** Returns the absolute URL of an API-relative `path`, or null without one. */
export default function useMediaUrl(path) {
  const { config } = useServices();

  return path ? `${config.apiUrl}${path}` : null;
}
