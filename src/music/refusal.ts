/** Input that the app declines. `message` is the headline that users see, and `detail` names the cause beneath it. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly detail?: string,
  ) {
    super(message);
  }
}

/** The user called the work off, so there is nothing to report. */
export class Cancelled extends Error {
  constructor() {
    super('Cancelled');
  }
}
