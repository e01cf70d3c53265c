/** Where drafts are written, inside the store, so that committing one is a rename on the same disk. */
export const SCRATCH_FOLDER = '.scratch';

/** The names along a store path. Paths can come from files that users import, so none may lead outside the store. */
export function pathNames(path: string): string[] {
  const names = path.split('/').filter((name) => name !== '');
  if (path.startsWith('/') || names.some((name) => name === '.' || name === '..' || /[\\\0]/.test(name))) {
    throw new Error(`"${path}" is not a path inside the library`);
  }
  return names;
}

export function withoutScratch(names: string[]): string[] {
  return names.filter((name) => name !== SCRATCH_FOLDER).sort();
}
