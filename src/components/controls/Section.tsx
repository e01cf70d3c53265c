import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from './Label';

interface SectionProps {
  title?: string;
  count?: number;
  footer?: string;
}

export function Hairline({ inset = 0 }: { inset?: number }) {
  return <View className="bg-hairline/70" style={{ height: StyleSheet.hairlineWidth, marginLeft: inset }} />;
}

/** A card of rows on a grouped page, with a line between its children. */
export function Section({ title, count, footer, children }: PropsWithChildren<SectionProps>) {
  return (
    <View className="gap-1.5">
      {title ? (
        <View className="flex-row justify-between px-4">
          <Label role="heading" aria-level={2} variant="caption" weight="semibold" tone="muted">
            {title}
          </Label>
          {count !== undefined && (
            <Label variant="caption" tone="muted" tabular>
              {count}
            </Label>
          )}
        </View>
      ) : null}
      <View className="overflow-hidden rounded-group bg-card">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Hairline inset={16} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Label variant="caption" tone="muted" className="px-4">
          {footer}
        </Label>
      ) : null}
    </View>
  );
}
