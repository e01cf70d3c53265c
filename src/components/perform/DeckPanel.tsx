import { View } from 'react-native';

import { commitParam } from '@/src/actions/params';
import { loadDeck } from '@/src/actions/transport';
import type { DeckIndex } from '@/src/audio/status';
import { Icon, Label, Pills, showMenu, Touchable, type MenuItem } from '@/src/components/controls';
import { ParamSlider } from '@/src/components/params/ParamSlider';
import { useHeard } from '@/src/components/params/useParam';
import { KILL_EQ } from '@/src/devices/effects/filters';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { SILENT_DB } from '@/src/music/units';
import { KILL_EQ_OWNERS, targetOf } from '@/src/project/targets';
import { inkOn } from '@/src/theme/color';

import { DECKS, useDeck } from './decks';

/** One deck: its pattern, and a fader and a kill button for each band. */
export function DeckPanel({ deck }: { deck: DeckIndex }) {
  const { letter, color } = DECKS[deck];
  return (
    <View role="group" aria-label={`Deck ${letter}`} className="flex-1 rounded-group bg-card">
      <PatternPicker deck={deck} />
      <View className="flex-1 flex-row px-1">
        {Object.entries(KILL_EQ.params).map(([key, { label }]) => (
          <Band
            key={key}
            target={targetOf(KILL_EQ_OWNERS[deck], key)}
            label={label}
            name={`deck ${letter} ${label.toLowerCase()}`}
            color={color}
          />
        ))}
      </View>
    </View>
  );
}

function PatternPicker({ deck }: { deck: DeckIndex }) {
  const run = useAction();
  const { wide } = useWindowShape();
  const patterns = useProject((project) => project.patterns);
  const clips = useProject((project) => project.clips);
  const { scene, state } = useDeck(deck);
  const { letter, color } = DECKS[deck];
  const playable = patterns.filter((pattern) => clips.some((clip) => clip.scene === pattern.scene));
  const options = [
    ...playable.map((pattern) => ({ value: pattern.scene as number | null, label: pattern.name })),
    ...(deck === 1 ? [{ value: null, label: 'Empty' }] : []),
  ];
  const load = (next: number | null) => run(loadDeck, deck, next);
  const items: MenuItem[] = options.map(({ value, label }) => ({
    label,
    checked: value === scene,
    onPress: () => load(value),
  }));
  const name = scene === null ? 'Empty' : patterns[scene]?.name;
  const message = playable.length === 0 ? 'A pattern is a row of clips. Make one in the Session first.' : undefined;

  return (
    <>
      <Touchable
        testID={`deck-${letter}`}
        label={`Deck ${letter}, ${name}, ${state}`}
        onPress={() => showMenu({ title: `Deck ${letter}`, message, items })}
        className="min-h-12 flex-row items-center gap-2 px-2"
      >
        <View className="h-8 w-8 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
          <Label variant="callout" weight="semibold" color={inkOn(color)}>
            {letter}
          </Label>
        </View>
        <View className="flex-1">
          <Label variant="callout" weight="semibold" numberOfLines={1}>
            {name}
          </Label>
          <Label variant="tool" tone={state === 'queued' ? 'accent' : 'muted'} numberOfLines={1}>
            {CAPTIONS[state]}
          </Label>
        </View>
        <Icon name="down" size={16} tone="muted" />
      </Touchable>
      {wide && <Pills label={`Deck ${letter} pattern`} options={options} value={scene} onChange={load} />}
    </>
  );
}

const CAPTIONS = { empty: 'Pick a pattern', stopped: 'Ready', queued: 'Queued', playing: 'Playing' };

function Band({ target, label, name, color }: { target: string; label: string; name: string; color: string }) {
  const run = useAction();
  const { short } = useWindowShape();
  const killed = useHeard(target, (db) => db === SILENT_DB);
  return (
    <View className="min-w-11 flex-1">
      <ParamSlider vertical layout="bare" target={target} label={`Level of ${name}`} color={color} testID={target} />
      <Touchable
        label={`Kill ${name}`}
        selected={killed}
        onPress={() => run(commitParam, target, killed ? 0 : SILENT_DB)}
        className="h-11 justify-center px-0.5"
      >
        <View className={`h-8 items-center justify-center rounded-lg ${killed ? 'bg-danger' : 'bg-fill'}`}>
          <Label
            variant={short ? 'tool' : 'caption'}
            weight="semibold"
            tone={killed ? 'onAccent' : 'ink'}
            numberOfLines={1}
            className={killed ? 'line-through' : ''}
          >
            {label}
          </Label>
        </View>
      </Touchable>
    </View>
  );
}
