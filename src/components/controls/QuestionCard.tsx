import { useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { FloatingCard } from './FloatingCard';
import { Label } from './Label';
import type { Question, TextQuestion } from './prompts';
import { TextField } from './TextField';

interface QuestionCardProps extends Question {
  sticky?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function QuestionCard({
  title,
  message,
  confirm = 'OK',
  destructive,
  sticky,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<QuestionCardProps>) {
  return (
    <FloatingCard label={title} width={320} radius={20} sticky={sticky} onClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
        <Label role="heading" variant="headline">
          {title}
        </Label>
        {message ? (
          <Label variant="callout" tone="muted">
            {message}
          </Label>
        ) : null}
        {children}
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button large title="Cancel" onPress={onCancel} className="grow" />
          <Button large title={confirm} kind={destructive ? 'danger' : 'accent'} onPress={onConfirm} className="grow" />
        </View>
      </ScrollView>
    </FloatingCard>
  );
}

interface TextQuestionCardProps extends TextQuestion {
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

export function TextQuestionCard(question: TextQuestionCardProps) {
  const { label = 'Name', initial = '', confirm = 'Save', allowEmpty, validate, onSubmit } = question;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  function submit() {
    const answer = text.trim();
    const problem = answer === '' && !allowEmpty ? `${label} cannot be empty` : validate?.(answer);
    if (problem) setError(problem);
    else onSubmit(answer);
  }

  return (
    <QuestionCard {...question} confirm={confirm} sticky={text !== initial} onConfirm={submit}>
      <TextField
        label={label}
        hideLabel
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        placeholder={question.placeholder ?? label}
        maxLength={question.maxLength}
        inputMode={question.inputMode}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </QuestionCard>
  );
}
