export interface FieldValues {
  bool: boolean;
  i32: number;
  f32: number;
  f64: number;
  bytes: Uint8Array;
  'i32[]': ArrayLike<number>;
  'f32[]': ArrayLike<number>;
  'f64[]': ArrayLike<number>;
}

export type FieldType = keyof FieldValues;

/** Command name → field name → type. Each becomes a C++ struct, `cmd::Name`, handled by `run(Engine&, const cmd::Name&)`. */
export type CommandTable = Record<string, Record<string, FieldType>>;
