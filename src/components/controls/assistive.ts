import type { ViewProps } from 'react-native';

/** Lets a screen reader press a view whose touches are handled by a surface around it. */
export function activation(onActivate: () => void, onMenu?: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    accessibilityActions: onMenu
      ? [{ name: 'activate' }, { name: 'longpress', label: 'Options' }]
      : [{ name: 'activate' }],
    onAccessibilityAction: ({ nativeEvent }) => (nativeEvent.actionName === 'activate' ? onActivate() : onMenu?.()),
  };
}

/** Lets a screen reader step a value. `steps` is signed. */
export function stepping(onStep: (steps: number) => void): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

/** Marks a button as on or off. */
export function toggled(on: boolean | undefined): ViewProps {
  return { 'aria-selected': on };
}
