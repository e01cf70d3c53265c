/** Pairs requests with replies that come back in the same order. */
export class PendingReplies<Reply> {
  private readonly waiting: { resolve(reply: Reply): void; reject(error: Error): void }[] = [];
  private failure: Error | undefined;

  get count(): number {
    return this.waiting.length;
  }

  async request(send: () => void): Promise<Reply> {
    if (this.failure) throw this.failure;
    send();
    return new Promise((resolve, reject) => this.waiting.push({ resolve, reject }));
  }

  answer(reply: Reply): void {
    this.waiting.shift()?.resolve(reply);
  }

  /** Rejects every request, now and from now on. The first cause is the one that is kept. */
  fail(cause: Error): void {
    this.failure ??= cause;
    for (const { reject } of this.waiting.splice(0)) reject(this.failure);
  }
}
