import { View } from 'react-native';

import { attempt, Button, Label, MenuButton, RoundButton, type MenuItem } from '@/src/components/controls';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { SORT_ORDERS, type SortOrder } from '@/src/library/search';
import type { ReactNode } from 'react';

import { closeRow, importHere } from './browse';
import { useView, useVisit } from './browserView';

interface BrowserHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  children?: ReactNode;
}

/** Buttons over a large title, or beside it where height is scarce. */
export function BrowserHeader({ title, subtitle, onBack, children }: BrowserHeaderProps) {
  const { wide, short } = useWindowShape();
  const isInline = wide || short;
  const heading = (
    <View className={isInline ? 'flex-1 px-1' : 'px-4 pb-2'}>
      <Label role="heading" variant={short ? 'headline' : wide ? 'sidebarTitle' : 'title'} numberOfLines={1}>
        {title}
      </Label>
      {subtitle ? (
        <Label variant="caption" weight="semibold" tone="accent" numberOfLines={1}>
          {subtitle}
        </Label>
      ) : null}
    </View>
  );
  return (
    <View>
      <View className={`flex-row items-center gap-2 px-3 ${wide ? 'min-h-[72px]' : 'min-h-14'}`}>
        {onBack && <RoundButton icon="back" label="Back" onPress={onBack} />}
        {isInline ? heading : <View className="flex-1" />}
        {children}
      </View>
      {!isInline && heading}
    </View>
  );
}

export function ImportButton() {
  const visit = useVisit();
  return <RoundButton icon="import" label="Import" onPress={() => attempt(() => importHere(visit))} />;
}

export function ListButtons({ isEmpty }: { isEmpty: boolean }) {
  const visit = useVisit();
  const { view } = visit;
  const current = useView(({ order }) => order);
  const isSelecting = useView(({ selection }) => selection !== null);
  if (isSelecting) return <Button kind="accent" title="Done" onPress={() => view.setState({ selection: null })} />;

  const orders = (Object.keys(SORT_ORDERS) as SortOrder[]).map((order): MenuItem => ({
    label: SORT_ORDERS[order],
    checked: order === current,
    onPress: () => view.setState({ order }),
  }));
  const select = () => {
    closeRow(visit);
    view.setState({ selection: new Set() });
  };
  return (
    <>
      <ImportButton />
      <MenuButton icon="sort" label="Sort" title="Sort by" items={orders} />
      {!visit.to && <Button title="Select" disabled={isEmpty} onPress={select} />}
    </>
  );
}
