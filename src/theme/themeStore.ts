import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { applyTheme, type ThemeChoice } from './applyTheme';
import type { Scheme } from './palette';

const STORAGE_KEY = 'theme';

function schemeFor(choice: ThemeChoice): Scheme {
  if (choice !== 'system') return choice;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export const themeStore = createStore<{ choice: ThemeChoice; scheme: Scheme }>(() => ({
  choice: 'system',
  scheme: schemeFor('system'),
}));

Appearance.addChangeListener(() => themeStore.setState(({ choice }) => ({ scheme: schemeFor(choice) })));

function show(choice: ThemeChoice): void {
  applyTheme(choice);
  themeStore.setState({ choice, scheme: schemeFor(choice) });
}

export async function chooseTheme(choice: ThemeChoice): Promise<void> {
  show(choice);
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

/** Awaited before the first paint. */
export async function restoreTheme(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  show(saved === 'light' || saved === 'dark' ? saved : 'system');
}
