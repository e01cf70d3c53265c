import type { Command } from './commands';
import type { EngineLink } from './engineHost';
import { request } from './protocol';

/** Gathers the commands of one turn of the event loop into one batch, so that they sound together. */
export class CommandSender {
  private waiting: Command[] = [];

  constructor(
    private readonly link: EngineLink,
    private readonly onFailure: (error: Error) => void,
  ) {}

  send(commands: Command[]): void {
    if (this.waiting.length === 0) void Promise.resolve().then(() => this.flush());
    this.waiting = this.waiting.concat(commands);
  }

  /** Runs after everything sent so far, and gives the reply. */
  request(...commands: Command[]): Promise<Uint8Array> {
    this.flush();
    return request(this.link, ...commands);
  }

  private flush(): void {
    if (this.waiting.length > 0) request(this.link, ...this.waiting.splice(0)).catch(this.onFailure);
  }
}
