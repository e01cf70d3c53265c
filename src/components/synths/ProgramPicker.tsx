import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { commitParam } from '@/src/actions/params';
import { Button, Label, Row, SearchField } from '@/src/components/controls';
import { findPrograms, PROGRAM_FAMILIES, programOf, PROGRAMS } from '@/src/devices/synths/programs';
import { outlineOf } from '@/src/devices/synths/waves';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { findLayer } from '@/src/project/sampledLayers';
import { targetOf } from '@/src/project/targets';

import { WavePicture } from './WavePicture';

const MOST_MATCHES = 40;

/** Opens in place and stays open, so that programs can be tried one after another. */
export function ProgramPicker({ layerId, paramKey }: { layerId: string; paramKey: 'osc1' | 'osc2' }) {
  const run = useAction();
  const program = useProject((project) => programOf(findLayer(project, layerId)?.params[paramKey]));
  const outline = useMemo(() => outlineOf(program.wave, 128), [program]);
  const [openFamily, setOpenFamily] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const listed = query ? findPrograms(query) : PROGRAMS.filter(({ family }) => family === openFamily);
  return (
    <View>
      <Row
        leading={<WavePicture outlines={[outline]} width={56} height={32} />}
        title={program.name}
        detail={program.family}
        value={openFamily ? 'Close' : 'Change'}
        onPress={() => setOpenFamily(openFamily ? null : program.family)}
        testID={`program-${paramKey}`}
      />
      {openFamily && (
        <View className="gap-2 pb-2">
          <SearchField label={`Search ${PROGRAMS.length} programs`} value={query} onChangeText={setQuery} />
          {!query && (
            <View
              role="group"
              aria-label="Families"
              className="flex-row flex-wrap gap-x-1.5 border-b border-hairline pb-2"
            >
              {PROGRAM_FAMILIES.map((family) => (
                <Button
                  key={family}
                  title={family}
                  selected={family === openFamily}
                  onPress={() => setOpenFamily(family)}
                />
              ))}
            </View>
          )}
          <View role="group" aria-label="Programs" className="flex-row flex-wrap gap-x-1.5">
            {listed.slice(0, MOST_MATCHES).map(({ key, name }) => (
              <Button
                key={key}
                title={name}
                selected={key === program.key}
                onPress={() => run(commitParam, targetOf(layerId, paramKey), key)}
              />
            ))}
          </View>
          {listed.length === 0 && <Label tone="muted">No program matches. Try a family, such as Organ.</Label>}
          {listed.length > MOST_MATCHES && (
            <Label tone="muted">{listed.length - MOST_MATCHES} more. Keep typing to narrow them.</Label>
          )}
        </View>
      )}
    </View>
  );
}
