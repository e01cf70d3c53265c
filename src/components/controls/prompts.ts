import type { TextInputProps } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { IconName } from './icons';

export interface MenuItem {
  label: string;
  /** A second line: what it does, or why it is disabled. */
  detail?: string;
  icon?: IconName;
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** If it throws or rejects, a toast says why. */
  onPress: () => unknown;
}

export interface Menu {
  title?: string;
  message?: string;
  items: MenuItem[];
}

export interface Question {
  title: string;
  message?: string;
  /** The confirming button's title. */
  confirm?: string;
  destructive?: boolean;
}

export interface TextQuestion extends Question {
  /** Names the field; "Name" unless given. */
  label?: string;
  initial?: string;
  placeholder?: string;
  maxLength?: number;
  inputMode?: TextInputProps['inputMode'];
  allowEmpty?: boolean;
  /** Returns what is wrong with the text, if anything. */
  validate?: (text: string) => string | undefined;
}

export interface SwatchQuestion {
  title: string;
  selected?: number;
}

export type PromptContent =
  | ({ kind: 'swatch'; onPick: (index: number) => void } & SwatchQuestion)
  | ({ kind: 'menu' } & Menu)
  | ({ kind: 'confirm'; onConfirm: () => void } & Question)
  | ({ kind: 'text'; onSubmit: (text: string) => void } & TextQuestion);

export type Prompt = PromptContent & { id: number; onCancel?: () => void };

/** Prompts wait their turn; `PromptHost` shows the first. */
export const promptQueue = createStore<{ prompts: Prompt[] }>(() => ({ prompts: [] }));

let nextId = 0;

function enqueue(content: PromptContent, onCancel?: () => void): void {
  promptQueue.setState(({ prompts }) => ({ prompts: [...prompts, { ...content, id: nextId++, onCancel }] }));
}

export function dismissPrompt(id: number): void {
  promptQueue.setState(({ prompts }) => ({ prompts: prompts.filter((prompt) => prompt.id !== id) }));
}

export function showMenu(menu: Menu): void {
  enqueue({ kind: 'menu', ...menu });
}

/** Resolves to the trimmed text, or to null if cancelled. */
export function askText(question: TextQuestion): Promise<string | null> {
  return new Promise((resolve) => enqueue({ kind: 'text', ...question, onSubmit: resolve }, () => resolve(null)));
}

export function askConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) =>
    enqueue({ kind: 'confirm', ...question, onConfirm: () => resolve(true) }, () => resolve(false)),
  );
}

/** Resolves to a colour's index, or to null if cancelled. */
export function askSwatch(question: SwatchQuestion): Promise<number | null> {
  return new Promise((resolve) => enqueue({ kind: 'swatch', ...question, onPick: resolve }, () => resolve(null)));
}

interface ChoiceQuestion<Value> extends Omit<Menu, 'items'> {
  options: readonly (Omit<MenuItem, 'onPress' | 'checked'> & { value: Value })[];
  selected?: Value;
}

/** Resolves to the chosen value, or to null if cancelled. */
export function askChoice<Value>({ options, selected, ...menu }: ChoiceQuestion<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const items = options.map(({ value, ...item }) => ({
      ...item,
      checked: value === selected,
      onPress: () => resolve(value),
    }));
    enqueue({ kind: 'menu', ...menu, items }, () => resolve(null));
  });
}
