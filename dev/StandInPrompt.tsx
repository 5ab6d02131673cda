import type { ReactNode } from 'react';
import { create } from 'zustand';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';

interface Prompt {
  title: string;
  message: string;
  choices: ListRowProps[];
}

const usePromptStore = create<{ prompt?: Prompt; resolve?: (index: number | null) => void }>(
  () => ({}),
);

/** Stands in for a system dialog. Resolves to the index of the choice, or null if it is closed. */
export function showStandInPrompt(prompt: Prompt): Promise<number | null> {
  return new Promise((resolve) => usePromptStore.setState({ prompt, resolve }));
}

export function StandInPromptHost(): ReactNode {
  const { prompt, resolve } = usePromptStore();
  if (!prompt) {
    return null;
  }

  function closePrompt(index: number | null): void {
    usePromptStore.setState({}, true);
    resolve?.(index);
  }

  return (
    <Sheet isVisible title={prompt.title} onClose={() => closePrompt(null)}>
      <Typography color="textSecondary">{prompt.message}</Typography>
      <RowGroup>
        {prompt.choices.map((choice, index) => (
          <ListRow key={choice.title} {...choice} hasChevron onPress={() => closePrompt(index)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
