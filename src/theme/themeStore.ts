import { Appearance } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { applyTheme, type ThemeChoice } from './applyTheme';
import type { Scheme } from './palette';

function schemeFor(choice: ThemeChoice): Scheme {
  if (choice !== 'system') return choice;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export const themeStore = createStore<{ choice: ThemeChoice; scheme: Scheme }>(() => ({
  choice: 'system',
  scheme: schemeFor('system'),
}));

Appearance.addChangeListener(() => themeStore.setState(({ choice }) => ({ scheme: schemeFor(choice) })));

export function showTheme(choice: ThemeChoice): void {
  applyTheme(choice);
  themeStore.setState({ choice, scheme: schemeFor(choice) });
}
