import { View } from 'react-native';
import { useStore } from 'zustand';

import { changePad, clearPad, copyPad, padClipboard, pastePad, swapPads, type PadPlace } from '@/src/actions/pads';
import { askChoice, ToolButton } from '@/src/components/controls';
import { useAction, useApp } from '@/src/hooks/useApp';
import type { Pad } from '@/src/project/schema';

export function PadTools({ place, pads }: { place: PadPlace; pads: Pad[] }) {
  const run = useAction();
  const canPaste = useStore(padClipboard(useApp()), ({ copied }) => copied !== undefined);
  const { sample, locked } = pads[place.pad]!;

  async function askToSwap() {
    const options = pads
      .map((pad, index) => ({ value: index, label: `${index + 1}. ${pad.sample?.name ?? 'Empty'}` }))
      .filter(({ value }) => value !== place.pad);
    const other = await askChoice({ title: `Swap pad ${place.pad + 1} with`, options });
    if (other !== null) run(swapPads, place, other);
  }

  return (
    <View role="group" aria-label="Pad tools" className="-mx-2 flex-row justify-between">
      <ToolButton
        tool={{ id: 'copy', label: 'Copy', icon: 'copy', disabled: !sample }}
        onPress={() => run(copyPad, place)}
      />
      <ToolButton
        tool={{ id: 'paste', label: 'Paste', icon: 'paste', disabled: !canPaste }}
        onPress={() => run(pastePad, place)}
      />
      <ToolButton tool={{ id: 'swap', label: 'Swap', icon: 'swap' }} onPress={askToSwap} />
      <ToolButton
        tool={{ id: 'clear', label: 'Clear', icon: 'erase', disabled: !sample }}
        onPress={() => run(clearPad, place)}
      />
      <ToolButton
        tool={{ id: 'lock', label: 'Lock', icon: 'lock' }}
        selected={locked}
        onPress={() => run(changePad, place, { locked: !locked })}
      />
    </View>
  );
}
