import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** The grey ground that grouped rows stand on. */
  grouped?: boolean;
  testID?: string;
}

/** A page, clear of the status bar, notches and the home bar. */
export function Screen({ grouped, testID, children }: PropsWithChildren<ScreenProps>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      className={`flex-1 ${grouped ? 'bg-grouped' : 'bg-page'}`}
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** A scrolling column with gutters, at a readable width, that stays clear of the keyboard. */
export function ScrollBody({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View className="w-full max-w-[720px] gap-6 self-center px-4 pb-8 pt-2">{children}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
