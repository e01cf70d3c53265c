import { isFileUrl, isShareUrl } from '@/src/platform/systemUrls';

/** A file that the system opens is imported where the user is, and is not a route. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(path) && !isShareUrl(path)) return path;
  return initial ? '/' : null;
}
