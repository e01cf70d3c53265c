import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { haptics } from './haptics';
import { Icon } from './Icon';

interface SortableListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Each row holds a `DragHandle`. */
  renderItem: (item: Item, index: number) => ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
  gap?: number;
}

export function SortableList<Item>({ items, keyOf, renderItem, onMove, gap = 8 }: SortableListProps<Item>) {
  return (
    <Sortable.Grid
      data={items as Item[]}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      columns={1}
      rowGap={gap}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => haptics.select()}
      onDragEnd={({ fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onMove(fromIndex, toIndex);
      }}
    />
  );
}

export function DragHandle({ label, testID }: { label: string; testID?: string }) {
  return (
    <Sortable.Handle>
      <View
        role="img"
        aria-label={label}
        testID={testID}
        className="h-11 w-11 items-center justify-center web:cursor-grab"
      >
        <Icon name="reorder" tone="muted" />
      </View>
    </Sortable.Handle>
  );
}
