export * from './basics';
export * from './midi';
export * from './plugin';
export * from './project';
export * from './samples';
export * from './song';
export * from './sound';
export * from './synths';
