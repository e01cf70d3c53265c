import type { KeyboardEvent, MouseEvent, TouchEvent } from 'react';

const STEPS_BY_KEY: Record<string, number> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

export function activation(onActivate: () => void, onMenu?: () => void) {
  return {
    role: 'button',
    // A click from the keyboard or a screen reader has a count of zero; the surface has dealt with the others.
    onClick: (event: MouseEvent) => event.detail === 0 && onActivate(),
    // The click that follows a touch would land on whatever the touch has just opened.
    onTouchEnd: (event: TouchEvent) => event.cancelable && event.preventDefault(),
    onContextMenu: (event: MouseEvent) => {
      event.preventDefault();
      if ((event.nativeEvent as PointerEvent).pointerType !== 'touch') onMenu?.();
    },
  };
}

export function stepping(onStep: (steps: number) => void) {
  return {
    role: 'slider',
    tabIndex: 0,
    onKeyDown: (event: KeyboardEvent) => {
      const steps = STEPS_BY_KEY[event.key];
      if (!steps) return;
      event.preventDefault();
      onStep(steps);
    },
  };
}

export function toggled(on: boolean | undefined) {
  return { 'aria-pressed': on };
}
