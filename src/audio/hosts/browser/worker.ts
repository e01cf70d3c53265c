// Entry point of an offline engine's Worker. Its first message is the setup.
import { type EngineSetup, EngineThread } from './engineThread';

self.onmessage = ({ data: setup }: MessageEvent<EngineSetup>) => {
  const thread = new EngineThread(setup, (message, transfer) => self.postMessage(message, { transfer }));
  self.onmessage = ({ data }) => thread.receive(data);
};
