import { View } from 'react-native';

import { ProjectFrame } from '@/src/components/shell/ProjectFrame';
import { useWindowShape } from '@/src/hooks/useWindowShape';

import { Crossfader } from './Crossfader';
import { DeckPanel } from './DeckPanel';
import { EffectPads } from './EffectPads';

/** Everything shares the screen and nothing scrolls, so that every finger stays on its control. */
export function PerformScreen() {
  const { short } = useWindowShape();
  return (
    <ProjectFrame tab="perform">
      <View className={`flex-1 bg-grouped px-3 ${short ? 'flex-row gap-3 py-1' : 'gap-1 py-3'}`}>
        <View className={`flex-1 ${short ? 'gap-1' : 'gap-2'}`}>
          <View className="flex-1 flex-row gap-2">
            <DeckPanel deck={0} />
            <DeckPanel deck={1} />
          </View>
          <Crossfader />
        </View>
        <EffectPads />
      </View>
    </ProjectFrame>
  );
}
