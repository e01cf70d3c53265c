import { BrowserScreen } from '@/src/components/browser/BrowserScreen';

export default function BrowserRoute() {
  return <BrowserScreen />;
}
