import { createStore, type StoreApi } from 'zustand';

interface PromptState<Answer> {
  /** Null while no request is open. */
  submitAnswer: ((answer: Answer) => void) | null;
}

/** Connects a stand-in that needs the user's answer to the dialog that asks for it. */
export interface Prompt<Answer> {
  store: StoreApi<PromptState<Answer>>;
  requestAnswer: () => Promise<Answer>;
}

export function createPrompt<Answer>(): Prompt<Answer> {
  const store = createStore<PromptState<Answer>>(() => ({ submitAnswer: null }));

  async function requestAnswer(): Promise<Answer> {
    const answer = await new Promise<Answer>((resolve) =>
      store.setState({ submitAnswer: resolve }),
    );
    store.setState({ submitAnswer: null });
    return answer;
  }

  return { store, requestAnswer };
}
