import type { Command } from '../commands';

/** For a list of commands that each set something whole: passes on only those that differ from last time. */
export class LatestCommands {
  private sent: string[] = [];

  changed(commands: Command[]): Command[] {
    const before = this.sent;
    this.sent = commands.map((command) => JSON.stringify(command));
    return commands.filter((_, index) => this.sent[index] !== before[index]);
  }

  forget(): void {
    this.sent = [];
  }
}
