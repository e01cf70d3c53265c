import { LinkNode } from './link/linkNode';
import { beatAt, MICROBEATS, phaseDistance, phaseOf, tempoOf } from './link/timeline';
import { sessionBeatsPerBeat } from './playableTempo';
import type { Guide, SyncEngine, SyncReport, TransportReading } from './syncEngine';
import type { BeatPhase, TempoSyncListener } from './tempoSync';

/** While we are alone, the timeline is moved back to the transport once they are this far apart. */
const MAX_DRIFT_MICROS = 100;

/** Ties a Link node to the engine's transport, from the time that sync is switched on until it is switched off. */
export class LinkSession {
  private readonly node: LinkNode;
  private guide: Guide | undefined;
  private reading: TransportReading | undefined;
  private peerStartBeat = Number.MIN_SAFE_INTEGER;
  private peers = 0;
  private bpm: number;

  /** A reading that differs from this, once the engine has reached the awaited guide, is our own start or stop. */
  private wasPlaying: boolean | undefined;
  private awaitedRevision = 1;

  constructor(
    private readonly engine: SyncEngine,
    private readonly listener: TempoSyncListener,
    bpm: number,
    nowMicros: number,
    private offsetMicros: number,
    random?: () => number,
  ) {
    this.node = new LinkNode(engine, bpm, nowMicros, random);
    this.bpm = tempoOf(this.node.timeline);
    this.updateGuide();
  }

  advance(report: SyncReport): void {
    this.reading = report.transport;
    this.shareTransport(report.transport);
    const startStop = this.node.advance(report);

    if (this.node.peerCount !== this.peers) this.listener.peers((this.peers = this.node.peerCount));
    const bpm = tempoOf(this.node.timeline);
    if (bpm !== this.bpm) this.listener.tempo((this.bpm = bpm));
    if (startStop?.playing) this.peerStartBeat = startStop.microbeats / MICROBEATS / this.rate;
    this.updateGuide();
    if (startStop) this.expectTransport(this.listener.running(startStop.playing) ? startStop.playing : undefined);
  }

  setTempo(bpm: number): void {
    this.node.setTempo(bpm);
    this.bpm = tempoOf(this.node.timeline);
    this.updateGuide();
  }

  setOffset(offsetMicros: number): void {
    this.offsetMicros = offsetMicros;
    this.updateGuide();
  }

  /** The commands sent so far leave the transport like this, which is no news for peers. Undefined accepts either. */
  expectTransport(playing: boolean | undefined): void {
    this.wasPlaying = playing;
    this.awaitedRevision = this.sendGuide();
  }

  beatPhase(): BeatPhase | undefined {
    if (!this.reading?.heardAtMicros) return undefined;
    const { heardAtMicros, playing, beat, beatsPerBar } = this.reading;
    const heardBeat = playing ? beat : beatAt(this.node.timeline, heardAtMicros) / this.rate;
    return { atMicros: heardAtMicros, phase: phaseOf(heardBeat, beatsPerBar), playing };
  }

  leave(): void {
    this.node.leave();
    if (this.peers > 0) this.listener.peers(0);
  }

  private get rate(): number {
    return sessionBeatsPerBeat(this.bpm);
  }

  private shareTransport({ revision, playing, startBeat, beat, beatsPerBar, heardAtMicros }: TransportReading): void {
    if (revision < this.awaitedRevision || !heardAtMicros) return;
    const { timeline } = this.node;
    const sessionBeat = beatAt(timeline, heardAtMicros);
    if (this.wasPlaying !== undefined && playing !== this.wasPlaying) {
      this.node.setPlaying(playing, playing ? startBeat * this.rate : sessionBeat);
    }
    this.wasPlaying = playing;

    const quantum = beatsPerBar * this.rate;
    const driftMicros = phaseDistance(sessionBeat, beat * this.rate, quantum) * timeline.microsPerBeat;
    if (playing && revision === this.guide?.revision && Math.abs(driftMicros) > MAX_DRIFT_MICROS) {
      this.node.setPhase(beat * this.rate, quantum, heardAtMicros);
    }
  }

  private updateGuide(): void {
    const next = this.nextGuide();
    const fields = Object.keys(next) as (keyof Guide)[];
    if (fields.some((field) => field !== 'revision' && next[field] !== this.guide?.[field])) this.sendGuide();
  }

  private sendGuide(): number {
    this.guide = this.nextGuide();
    this.engine.guide(this.guide);
    return this.guide.revision;
  }

  private nextGuide(): Guide {
    const { microsPerBeat, originMicrobeats, originMicros } = this.node.timeline;
    return {
      revision: (this.guide?.revision ?? 0) + 1,
      steers: this.node.peerCount > 0,
      microsPerBeat: microsPerBeat * this.rate,
      beatZeroMicros: originMicros - (originMicrobeats / MICROBEATS) * microsPerBeat,
      offsetMicros: this.offsetMicros,
      peerStartBeat: this.peerStartBeat,
    };
  }
}
