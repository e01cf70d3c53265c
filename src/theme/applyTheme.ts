import { Appearance } from 'react-native';

import type { Scheme } from './palette';

export type ThemeChoice = Scheme | 'system';

/** The system then reports the choice as its own scheme, so native menus and keyboards follow it too. */
export function applyTheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
