import { useLocalSearchParams } from 'expo-router';

import { Row, Screen, ScreenHeader, ScrollBody, Section } from '@/src/components/controls';
import { goBack } from '@/src/components/shell/navigation';

import { Blocks } from './Blocks';
import { openManualPage } from './Inline';
import { MANUAL_PAGES } from './manualPages';

/** The page that the address names, or else the contents. */
export function ManualScreen() {
  const query = useLocalSearchParams<{ page?: string }>();
  const page = MANUAL_PAGES.find(({ file }) => file === query.page);
  return (
    <Screen grouped={!page}>
      <ScreenHeader title={page?.title ?? 'Manual'} onBack={goBack} />
      <ScrollBody>
        {page ? (
          <Blocks tokens={page.tokens} />
        ) : (
          <Section>
            {MANUAL_PAGES.map(({ file, title }) => (
              <Row key={file} title={title} chevron onPress={() => openManualPage(file)} />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
