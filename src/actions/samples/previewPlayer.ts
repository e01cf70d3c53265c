import { PreviewPlayer } from '@/src/audio/previewPlayer';

import { perApp } from '../app';

/** The app has one, so that a new preview ends the last on any screen. */
export const previewPlayer = perApp((app) => new PreviewPlayer(app.engine, app.files));
