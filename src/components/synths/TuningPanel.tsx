import { useState } from 'react';
import { View } from 'react-native';

import { listEntries } from '@/src/actions/library/state';
import { loadTuning, pickTuning, saveTuning, setTuning } from '@/src/actions/synths/tunings';
import { askText, Button, Row, Section, showMenu } from '@/src/components/controls';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { EQUAL_TEMPERAMENT, FACTORY_SCALES } from '@/src/music/factoryScales';
import { MAX_CENTS } from '@/src/music/tuning';
import { asName } from '@/src/project/schema/basics';

const parseCents = (text: string) => Number(text.trim().replace(',', '.') || NaN);
const rounded = (cents: number) => String(Number(cents.toFixed(3)));

/** A card for a grouped page. */
export function TuningPanel({ trackIndex }: { trackIndex: number }) {
  const run = useAction();
  const scale =
    useProject(({ tunings, tracks }) => tunings.find(({ id }) => id === tracks[trackIndex]?.tuningId)) ??
    EQUAL_TEMPERAMENT;
  const [isEditing, setEditing] = useState(false);

  async function offerScales() {
    const own = (await run(listEntries, ['tuning'])) ?? [];
    const items = [
      { label: EQUAL_TEMPERAMENT.name, onPress: () => run(setTuning, trackIndex) },
      ...own.map(({ id, name }) => ({ label: name, onPress: () => run(loadTuning, trackIndex, id) })),
      ...FACTORY_SCALES.map((each) => ({ label: each.name, onPress: () => run(setTuning, trackIndex, each) })),
    ];
    showMenu({ title: 'Tuning', items: items.map((item) => ({ ...item, checked: item.label === scale.name })) });
  }

  async function editDegree(degree: number, cents: number) {
    const typed = await askText({
      title: `Step ${degree + 1}`,
      label: 'Cents above the root',
      initial: rounded(cents),
      confirm: 'Set',
      validate: (text) =>
        Math.abs(parseCents(text)) <= MAX_CENTS ? undefined : `Enter cents from −${MAX_CENTS} to ${MAX_CENTS}`,
    });
    if (typed === null || typed === rounded(cents)) return;
    const edited = scale.cents.map((each, index) => (index === degree ? parseCents(typed) : each));
    await run(setTuning, trackIndex, { name: 'Custom', cents: edited });
  }

  async function save() {
    const typed = await askText({ title: 'Save tuning', label: 'Name', initial: scale.name, confirm: 'Save' });
    if (typed === null) return;
    const named = { name: asName(typed, 'Tuning'), cents: scale.cents };
    await run(setTuning, trackIndex, named);
    await run(saveTuning, named);
  }

  return (
    <Section
      title="Tuning"
      footer={isEditing ? 'Cents above middle C. The last step is where the scale repeats.' : undefined}
    >
      <Row
        icon="tuning"
        title={scale.name}
        value={`${scale.cents.length} notes`}
        chevron
        onPress={offerScales}
        testID="tuning"
      />
      <View className="flex-row flex-wrap gap-x-2 px-4 py-1">
        <Button title="Edit cents" selected={isEditing} onPress={() => setEditing(!isEditing)} />
        <Button title="Import Scala" onPress={() => run(pickTuning, trackIndex)} />
        {scale !== EQUAL_TEMPERAMENT && <Button title="Save" label="Save tuning" onPress={save} />}
      </View>
      {isEditing &&
        scale.cents.map((cents, degree) => (
          <Row
            key={degree}
            title={`Step ${degree + 1}`}
            value={`${rounded(cents)} ct`}
            onPress={() => editDegree(degree, cents)}
          />
        ))}
    </Section>
  );
}
