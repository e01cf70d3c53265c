import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { transfers, type Transfer } from '@/src/actions/library/transfers';
import { Button, Label, ProgressBar } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { FLOATING_SHADOW, MOTION_MS } from '@/src/theme/metrics';

function TransferCard({ title, share, cancel }: Transfer) {
  // Work that is over in a moment shows no card.
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, MOTION_MS, true);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return (
    <View
      className="w-full max-w-[420px] flex-row items-center gap-3 rounded-prompt bg-card py-2 pl-4 pr-3"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <View className="flex-1 gap-2">
        <Label variant="callout" weight="semibold" numberOfLines={1}>
          {title}
        </Label>
        <ProgressBar label={title} value={share} />
      </View>
      <Button title="Cancel" onPress={cancel} />
    </View>
  );
}

/** The progress of imports and packages, over any screen and in the way of none. */
export function TransferHost() {
  const running = useStore(transfers(useApp()), (state) => state.running);
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-3 items-center gap-2" style={{ bottom: bottom + 72, pointerEvents: 'box-none' }}>
      {running.map((transfer) => (
        <TransferCard key={transfer.id} {...transfer} />
      ))}
    </View>
  );
}
