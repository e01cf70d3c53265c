import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Label } from './Label';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
}

/** Says what to do next; the children are its buttons. */
export function EmptyState({ icon, title, hint, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center gap-2 p-6"
      keyboardShouldPersistTaps="handled"
    >
      <Icon name={icon} size={56} tone="muted" />
      <Label role="heading" aria-level={2} variant="heading" className="mt-2 text-center">
        {title}
      </Label>
      {hint ? (
        <Label variant="callout" tone="muted" className="max-w-80 text-center">
          {hint}
        </Label>
      ) : null}
      {children ? <View className="mt-4 w-full max-w-80 gap-2">{children}</View> : null}
    </ScrollView>
  );
}
