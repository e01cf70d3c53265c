import type { Token } from 'marked';

export interface ManualPage {
  /** The file's name in docs/, which links between pages use. */
  file: string;
  title: string;
  tokens: Token[];
}

// Written from docs/ by scripts/generate/manual.ts. A require keeps the type check independent of the build.
export const MANUAL_PAGES: ManualPage[] = require('./generated/pages.json');
