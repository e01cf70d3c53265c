import { router } from 'expo-router';
import type { MarkedToken, Token } from 'marked';
import { Text } from 'react-native';

import { WEIGHTS } from '@/src/theme/typeface';

import { MANUAL_PAGES } from './manualPages';

export function openManualPage(file: string): void {
  router.push({ pathname: '/manual', params: { page: file } });
}

/** A run of Markdown text, to stand inside a `Label`. Only links to other pages of the manual are live. */
export function Inline({ tokens }: { tokens: Token[] }) {
  return (tokens as MarkedToken[]).map((token, index) => {
    const content =
      'tokens' in token && token.tokens ? (
        <Inline tokens={token.tokens} />
      ) : 'text' in token ? (
        token.text.replace(/\s*\n\s*/g, ' ')
      ) : (
        '\n'
      );
    const page = token.type === 'link' && MANUAL_PAGES.find(({ file }) => file === token.href.split('#')[0]);
    if (page) {
      return (
        <Text key={index} role="link" className="text-accent underline" onPress={() => openManualPage(page.file)}>
          {content}
        </Text>
      );
    }
    if (token.type === 'image') return null;
    const stressed = token.type === 'strong' || token.type === 'em';
    return (
      <Text key={index} style={stressed && WEIGHTS.semibold} className={token.type === 'codespan' ? 'bg-fill' : ''}>
        {content}
      </Text>
    );
  });
}
