import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { groupBy } from 'es-toolkit/array/groupBy';

import { parseDocument } from './documentText';

interface SectionLine {
  heading: string | null;
  text: string;
}

interface DocumentChange extends SectionLine {
  kind: 'added' | 'removed';
}

/** Returns the changed lines by section. An edited line is one removal and one addition. */
export function compareDocuments(earlierBody: string, laterBody: string): DocumentChange[] {
  const earlierLines = getSectionLines(earlierBody);
  const laterLines = getSectionLines(laterBody);
  const changes = [
    ...subtractLines(earlierLines, laterLines).map((line) => ({
      ...line,
      kind: 'removed' as const,
    })),
    ...subtractLines(laterLines, earlierLines).map((line) => ({ ...line, kind: 'added' as const })),
  ];
  return Object.values(groupBy(changes, ({ heading }) => heading ?? '')).flat();
}

function getSectionLines(body: string): SectionLine[] {
  return parseDocument(body).flatMap(({ heading, lines }) =>
    lines.length === 0
      ? [{ heading: null, text: heading ?? '' }]
      : lines.map(({ label, text }) => ({ heading, text: compact([label, text]).join(' ') })),
  );
}

function subtractLines(lines: SectionLine[], otherLines: SectionLine[]): SectionLine[] {
  return differenceBy(lines, otherLines, (line) => JSON.stringify(line));
}
