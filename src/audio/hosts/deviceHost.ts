import EngineModule from '@/modules/engine/specs/NativeGrooveboxEngine';

import type { EngineHost } from '../engineHost';
import { createAudioSession } from './phone/audioSession';
import { openLiveModuleLink, openOfflineModuleLink } from './phone/moduleLink';
import { PhoneOutput } from './phone/phoneOutput';

export function createDeviceHost(): EngineHost {
  return {
    async openLive({ bufferFrames }) {
      const link = openLiveModuleLink(EngineModule);
      const output = new PhoneOutput(EngineModule, createAudioSession(), bufferFrames);
      const { resume, setBufferFrames, outputLatencySec, onOutputState } = output;
      const close = () => {
        output.close();
        link.close();
      };
      return { call: link.call, close, resume, setBufferFrames, outputLatencySec, onOutputState };
    },
    openOffline: async ({ threads = 1 } = {}) => openOfflineModuleLink(EngineModule, threads),
  };
}
