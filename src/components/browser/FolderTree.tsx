import { View } from 'react-native';

import { attempt, Icon, Row, ScrollBody, Section } from '@/src/components/controls';
import { devicesToOffer } from '@/src/devices/catalog';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { folderTitle, KIND_NAMES, kindOfFolder, type FolderId, type Folders } from '@/src/library/folders';
import { KINDS_FOR } from '@/src/library/placing';
import type { RecordKind } from '@/src/library/records';

import { openFolder, startFromScratch } from './browse';
import { useView, useVisit } from './browserView';
import { KindTile } from './KindTile';
import { folderIcon } from './looks';

/** These are listed only once the user has some. */
const RARE_KINDS: RecordKind[] = ['bank', 'wavetable', 'tuning'];
const TILE = 30;

export function FolderTree({ folders, kinds }: { folders: Folders; kinds: readonly RecordKind[] }) {
  const visit = useVisit();
  const { wide } = useWindowShape();
  const current = useView((view) => view.folder ?? 'all');
  const countOf = (id: FolderId) => folders.get(id)?.length ?? 0;

  const row = (id: FolderId) => {
    const kind = kindOfFolder(id);
    const isShown = wide && id === current;
    const glyph = (
      <View className="items-center" style={{ width: TILE }}>
        <Icon name={folderIcon(id)} tone="accent" />
      </View>
    );
    return (
      <View key={id} className={isShown ? 'bg-wash' : ''}>
        <Row
          testID={`folder-${id}`}
          title={kind ? KIND_NAMES[kind].many : folderTitle(id)}
          leading={kind ? <KindTile kind={kind} size={TILE} lit /> : glyph}
          value={countOf(id).toLocaleString('en')}
          chevron={!wide}
          onPress={() => openFolder(visit, id)}
        />
      </View>
    );
  };

  const own = kinds.filter((kind) => !RARE_KINDS.includes(kind) || countOf(`user-${kind}`) > 0);
  const factory = kinds.filter((kind) => countOf(`factory-${kind}`) > 0);
  const takesInstrument = visit.to && KINDS_FOR[visit.to.type].includes('instrument');
  return (
    <ScrollBody>
      <Section>{(['all', 'favourites', 'recent'] as const).map(row)}</Section>
      <Section title="My library">{own.map((kind) => row(`user-${kind}`))}</Section>
      {factory.length > 0 && <Section title="Factory">{factory.map((kind) => row(`factory-${kind}`))}</Section>}
      {takesInstrument && (
        <Section title="Start from scratch">
          {devicesToOffer('instrument').map(({ type, name }) => (
            <Row key={type} title={name} icon="add" onPress={() => attempt(() => startFromScratch(visit, type))} />
          ))}
        </Section>
      )}
      {!visit.to && <Section>{row('deleted')}</Section>}
    </ScrollBody>
  );
}
