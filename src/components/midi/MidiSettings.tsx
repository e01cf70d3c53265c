import { ControllerSection } from './ControllerSection';
import { DeviceSection } from './DeviceSection';
import { MappingSection } from './MappingSection';
import { TrackOutputSection } from './TrackOutputSection';

export function MidiSettings() {
  return (
    <>
      <DeviceSection />
      <MappingSection />
      <TrackOutputSection />
      <ControllerSection />
    </>
  );
}
