import type { ThemeChoice } from './applyTheme';
import { PALETTES, cssVariables } from './palette';

/** A choice overrides the style sheet's variables; without one, its media query decides. */
export function applyTheme(choice: ThemeChoice): void {
  const { style } = document.documentElement;
  style.cssText = 'background: rgb(var(--page)); overscroll-behavior: none; -webkit-font-smoothing: antialiased';
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
  if (choice === 'system') return;
  for (const [name, value] of Object.entries(cssVariables(PALETTES[choice]))) style.setProperty(name, value);
}
