export class EngineClosedError extends Error {
  constructor() {
    super('The audio engine is closed');
  }
}
