import { useStore } from 'zustand';

import { MenuCard } from './MenuCard';
import { dismissPrompt, promptQueue } from './prompts';
import { QuestionCard, TextQuestionCard } from './QuestionCard';
import { SwatchCard } from './SwatchCard';
import { attempt } from './toasts';

/** Mounted once, at the root. */
export function PromptHost() {
  const prompt = useStore(promptQueue, ({ prompts }) => prompts[0]);
  if (!prompt) return null;

  const finish = (answer: () => unknown) => {
    dismissPrompt(prompt.id);
    void attempt(answer);
  };
  const onCancel = () => finish(() => prompt.onCancel?.());

  switch (prompt.kind) {
    case 'menu':
      return <MenuCard key={prompt.id} {...prompt} onCancel={onCancel} onPick={(item) => finish(item.onPress)} />;
    case 'swatch':
      return (
        <SwatchCard
          key={prompt.id}
          {...prompt}
          onCancel={onCancel}
          onPick={(index) => finish(() => prompt.onPick(index))}
        />
      );
    case 'confirm':
      return (
        <QuestionCard key={prompt.id} {...prompt} onCancel={onCancel} onConfirm={() => finish(prompt.onConfirm)} />
      );
    case 'text':
      return (
        <TextQuestionCard
          key={prompt.id}
          {...prompt}
          onCancel={onCancel}
          onSubmit={(text) => finish(() => prompt.onSubmit(text))}
        />
      );
  }
}
