import { describe, expect, it } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { FittedText } from '../FittedText';
import { typography } from '../tokens';

async function renderAtWidth(text: string, width: number): Promise<void> {
  await render(<FittedText>{text}</FittedText>);
  await fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width } } });
}

describe('FittedText', () => {
  it('keeps the font size when every word fits the width', async () => {
    await renderAtWidth('Mary Ann de la Rosa Lee', 140);

    expect(screen.getByText(/Mary/)).toHaveStyle({ fontSize: typography.body.fontSize });
  });

  it('changes the font size when a word exceeds the width', async () => {
    await renderAtWidth('Mary Featherstonehaugh', 140);

    expect(screen.getByText(/Mary/)).not.toHaveStyle({ fontSize: typography.body.fontSize });
  });
});
