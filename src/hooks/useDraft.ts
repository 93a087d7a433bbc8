import { useState } from 'react';

import { useSession } from '@/src/context/SessionContext';

/** Like `useState('')`, but the text is stored encrypted under `name` as it is typed. */
export function useDraft(name: string): [text: string, setText: (text: string) => void] {
  const { drafts } = useSession();
  const [edit, setEdit] = useState<{ name: string; text: string }>();

  function setText(text: string): void {
    setEdit({ name, text });
    void drafts.saveDraft(name, text);
  }

  return [edit?.name === name ? edit.text : drafts.getDraft(name), setText];
}
