import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FloatingCard } from './FloatingCard';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

interface DialogProps {
  title: string;
  visible?: boolean;
  onClose: () => void;
  /** Up to 640 wide, in place of 340. */
  wide?: boolean;
  /** A tap outside does not close it. */
  sticky?: boolean;
  /** Turn off when the content scrolls by itself. */
  scrolls?: boolean;
  /** Buttons that stay in view beneath the content. */
  footer?: ReactNode;
}

export function Dialog({
  title,
  visible = true,
  onClose,
  wide,
  sticky,
  scrolls = true,
  footer,
  children,
}: PropsWithChildren<DialogProps>) {
  if (!visible) return null;
  return (
    <FloatingCard label={title} width={wide ? 640 : 340} radius={20} sticky={sticky} onClose={onClose}>
      <View className="flex-row items-center gap-2 pl-4 pr-1.5 pt-1.5">
        <Label role="heading" variant="headline" numberOfLines={2} className="flex-1">
          {title}
        </Label>
        <RoundButton icon="close" iconSize={20} kind="plain" label="Close" onPress={onClose} />
      </View>
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-1">
          {children}
        </ScrollView>
      ) : (
        <View className="shrink gap-3 px-4 pb-4 pt-1">{children}</View>
      )}
      {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
    </FloatingCard>
  );
}
