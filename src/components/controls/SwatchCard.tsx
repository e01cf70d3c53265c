import { View } from 'react-native';

import { inkOn } from '@/src/theme/color';
import { SWATCHES } from '@/src/theme/swatches';

import { Dialog } from './Dialog';
import { Icon } from './Icon';
import type { SwatchQuestion } from './prompts';
import { Touchable } from './Touchable';

interface SwatchCardProps extends SwatchQuestion {
  onPick: (index: number) => void;
  onCancel: () => void;
}

export function SwatchCard({ title, selected, onPick, onCancel }: SwatchCardProps) {
  return (
    <Dialog title={title} onClose={onCancel}>
      <View className="flex-row flex-wrap">
        {SWATCHES.map(({ name, hex }, index) => (
          <Touchable
            key={name}
            label={name}
            selected={index === selected}
            onPress={() => onPick(index)}
            className="h-[52px] w-1/6 items-center justify-center"
          >
            <View className="h-10 w-10 items-center justify-center rounded-full" style={{ backgroundColor: hex }}>
              {index === selected && <Icon name="check" color={inkOn(hex)} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}
