// Writes the engine's view of the command table, the device catalog and the limits, so that each is declared once.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { COMMANDS, FAULTS } from '../src/audio/commands';
import type { CommandTable, FieldType } from '../src/audio/commands/fields';
import { EVENT_FIELDS, EVENT_TYPES, STATUS_FIELDS } from '../src/audio/commands/replies';
import { DEVICES } from '../src/devices/catalog';
import { WAVE_LAYOUT } from '../src/devices/synths/waves';
import type { DeviceSpec } from '../src/devices/types';
import { FIRST_PAD_NOTE, LIMITS } from '../src/music/limits';
import { TICKS_PER_QUARTER } from '../src/music/time';
import { SILENT_DB } from '../src/music/units';

const FOLDER = join(__dirname, '../modules/engine/generated');

const CPP_TYPES: Record<FieldType, string> = {
  bool: 'bool',
  i32: 'int32_t',
  f32: 'float',
  f64: 'double',
  bytes: 'std::span<const uint8_t>',
  'i32[]': 'std::vector<int32_t>',
  'f32[]': 'std::vector<float>',
  'f64[]': 'std::vector<double>',
};

const pascal = (name: string) => name.charAt(0).toUpperCase() + name.slice(1);
const constant = (name: string) => `k${pascal(name)}`;
const commands = Object.entries(COMMANDS as CommandTable);

function constantsHeader(): string[] {
  const values = {
    ...LIMITS,
    ...WAVE_LAYOUT,
    firstPadNote: FIRST_PAD_NOTE,
    ticksPerQuarter: TICKS_PER_QUARTER,
    silentDb: SILENT_DB,
  };
  const status = Object.entries(STATUS_FIELDS).map(([name, size]) => `double ${name}${size > 1 ? `[${size}]` : ''};`);
  return [
    'namespace gb {',
    ...Object.entries(values).map(([name, value]) => `inline constexpr auto ${constant(name)} = ${value};`),
    `enum class Fault { ${FAULTS.map(constant).join(', ')} };`,
    `enum class EventType { ${EVENT_TYPES.map(constant).join(', ')} };`,
    `struct Event { double ${EVENT_FIELDS.join(', ')}; };`,
    `struct Status { ${status.join(' ')} };`,
    '}',
  ];
}

function commandsHeader(): string[] {
  return [
    ...['cstdint', 'span', 'vector'].map((name) => `#include <${name}>`),
    'namespace gb {',
    'class Engine;',
    ...commands.flatMap(([op, fields]) => {
      const members = Object.entries(fields).map(([name, type]) => `${CPP_TYPES[type]} ${name};`);
      return [
        `namespace cmd { struct ${pascal(op)} { ${members.join(' ')} }; }`,
        `void run(Engine&, const cmd::${pascal(op)}&);`,
      ];
    }),
    '}',
  ];
}

function dispatchHeader(): string[] {
  return [
    '#include "generated/commands.h"',
    'namespace gb {',
    'template <class Reader> bool runCommand(Engine& engine, int opcode, Reader& reader) {',
    'switch (opcode) {',
    ...commands.map(([op, fields], code) => {
      const reads = Object.keys(fields).map((name) => `reader.read(c.${name})`);
      const parsed = reads.join(' && ') || 'true';
      return `case ${code}: { cmd::${pascal(op)} c{}; if (!(${parsed})) return false; run(engine, c); return true; }`;
    }),
    'default: return false; } } }',
  ];
}

function deviceNamespace({ type, role, params }: DeviceSpec): string[] {
  const entries = Object.entries(params);
  return [
    `namespace gb::device::${type} {`,
    `enum Param { ${[...entries.map(([key]) => constant(key)), 'kParamCount'].join(', ')} };`,
    ...entries.flatMap(([key, param]) => {
      if (param.kind !== 'choice' || param.fixed) return [];
      const names = param.options.map((option) => constant(option.key.replace(/\W/g, '_')));
      return [`enum class ${pascal(key)} { ${names.join(', ')} };`];
    }),
    role === 'controls' ? '' : 'std::unique_ptr<Device> create(const DeviceSetup& setup);',
    '}',
  ];
}

function devicesHeader(): string[] {
  return [
    '#include <memory>',
    'namespace gb { class Device; struct DeviceSetup; }',
    ...DEVICES.flatMap(deviceNamespace),
  ];
}

function catalogHeader(): string[] {
  const rangesOf = ({ params }: DeviceSpec) =>
    Object.values(params).map((param) => {
      if (param.kind === 'number') return `{float(${param.min}), float(${param.max})}`;
      return `{0, ${param.kind === 'choice' ? param.options.length - 1 : 1}}`;
    });
  return [
    '#include "generated/devices.h"',
    'namespace gb {',
    'inline CatalogEntry catalogEntry(int type) { switch (type) {',
    ...DEVICES.map((spec, type) => {
      const create = spec.role === 'controls' ? 'nullptr' : `device::${spec.type}::create`;
      return `case ${type}: return {Role::${constant(spec.role)}, ${create}, {${rangesOf(spec).join(', ')}}};`;
    }),
    'default: return {Role::kUnknown, nullptr, {}}; } } }',
  ];
}

function writeHeader(name: string, lines: string[]): void {
  const path = join(FOLDER, name);
  const text = ['// Written by scripts/generateEngine.ts.', '#pragma once', ...lines, ''].join('\n');
  if (existsSync(path) && readFileSync(path, 'utf8') === text) return;
  // Several test processes may build at once, and none may read half a header.
  writeFileSync(`${path}.${process.pid}`, text);
  renameSync(`${path}.${process.pid}`, path);
}

export function generateEngine(): void {
  mkdirSync(FOLDER, { recursive: true });
  writeHeader('constants.h', constantsHeader());
  writeHeader('commands.h', commandsHeader());
  writeHeader('dispatch.h', dispatchHeader());
  writeHeader('devices.h', devicesHeader());
  writeHeader('catalog.h', catalogHeader());
}
