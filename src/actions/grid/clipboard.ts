import type { ClipCopy, SceneCopy } from '@/src/project/edits/grid';

import { perApp } from '../app';

/** It outlives the open project, so clips and scenes can be carried to another. */
export const gridClipboard = perApp((): { clip?: ClipCopy; scene?: SceneCopy } => ({}));
