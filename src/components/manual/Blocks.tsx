import type { MarkedToken, Token, Tokens } from 'marked';
import { View } from 'react-native';

import { Hairline, Label } from '@/src/components/controls';

import { Inline } from './Inline';

const PROSE = { lineHeight: 22 };

export function Blocks({ tokens }: { tokens: Token[] }) {
  return (
    <View className="gap-3">
      {(tokens as MarkedToken[]).map((token, index) => (
        <Block key={index} token={token} />
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'heading':
      return (
        <Label
          role="heading"
          aria-level={token.depth}
          variant={token.depth <= 2 ? 'heading' : 'headline'}
          className="mt-4"
        >
          <Inline tokens={token.tokens} />
        </Label>
      );
    case 'paragraph':
    case 'text':
      return (
        <Label variant="callout" selectable style={PROSE}>
          <Inline tokens={token.tokens ?? [token]} />
        </Label>
      );
    case 'list':
      return token.items.map((item, index) => (
        <View key={index} className="flex-row">
          <Label variant="callout" tone="muted" className="w-6" style={PROSE}>
            {token.ordered ? `${Number(token.start) + index}.` : '•'}
          </Label>
          <View className="flex-1">
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ));
    case 'table':
      return <Table table={token} />;
    case 'code':
      return (
        <Label variant="caption" selectable className="rounded-group bg-well p-3">
          {token.text}
        </Label>
      );
    case 'blockquote':
      return <Blocks tokens={token.tokens} />;
    default:
      return null;
  }
}

/** Columns do not fit a phone, so each row becomes an entry under its first cell. */
function Table({ table: { header, rows } }: { table: Tokens.Table }) {
  return (
    <View className="rounded-group bg-well">
      {rows.map(([first, ...rest], row) => (
        <View key={row}>
          {row > 0 && <Hairline inset={12} />}
          <View className="gap-0.5 px-3 py-2.5">
            <Label variant="callout" weight="semibold">
              <Inline tokens={first?.tokens ?? []} />
            </Label>
            {rest.map(
              (cell, column) =>
                cell.text !== '' && (
                  <Label key={column} variant="callout" tone="muted">
                    {rest.length > 1 && `${header[column + 1]?.text}: `}
                    <Inline tokens={cell.tokens} />
                  </Label>
                ),
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
