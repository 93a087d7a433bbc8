const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 7;

/** "## Mornings" or "**Mornings**". A single "#" is kept: in care notes it means "fracture". */
const MARKED_HEADING_PATTERN = /^#{2,6} +(.+)$|^\*\*([^*]+)\*\*:?$/;
/** "- ", "* " or "• ". Without a space a letter must follow, so that "-5" keeps its sign. */
const BULLET_PATTERN = /^[-–*•·](\s+|(?=[a-z]))/i;
const LIST_NUMBER_PATTERN = /^\d{1,2}[.)](?=\s)/;
const LABEL_PATTERN = /^[a-z][a-z '’&/-]{0,29}:(?=\s)/i;
const SENTENCE_END_PATTERN = /[.!?]$/;

export interface DocumentLine {
  /** The bullet or number of a list item. */
  marker: string | null;
  /** The "Mobility:" of "Mobility: uses a frame". */
  label: string | null;
  text: string;
  /** True if a blank line separates this line from an earlier one of its section. */
  startsParagraph: boolean;
}

interface DocumentSection {
  heading: string | null;
  lines: DocumentLine[];
}

/** Finds the headings and lists in the plain text of a care plan or assessment. No word is dropped. */
export function parseDocument(body: string): DocumentSection[] {
  const lines = body.split(/\r\n?|\n/).map((line) => line.trim());
  let section: DocumentSection = { heading: null, lines: [] };
  const sections = [section];

  for (const [index, line] of lines.entries()) {
    if (line === '') continue;
    const previousLine = lines[index - 1] ?? '';
    // One blank line may separate a heading from its text.
    const nextLine = lines.slice(index + 1, index + 3).find(Boolean) ?? '';
    const heading = parseHeading(line, previousLine, nextLine);
    if (heading) {
      section = { heading: heading.replace(/:$/, ''), lines: [] };
      sections.push(section);
    } else {
      const startsParagraph = previousLine === '' && section.lines.length > 0;
      section.lines.push({ ...parseLine(line), startsParagraph });
    }
  }
  return sections.filter((candidate) => candidate.heading !== null || candidate.lines.length > 0);
}

function parseHeading(line: string, previousLine: string, nextLine: string): string | undefined {
  const markedHeading = MARKED_HEADING_PATTERN.exec(line);
  if (markedHeading) return markedHeading[1] ?? markedHeading[2];
  if (!isShortPhrase(line) || nextLine === '') return undefined;
  if (line.endsWith(':')) return line;

  const startsBlock = previousLine === '' || SENTENCE_END_PATTERN.test(previousLine);
  const isUpperCase = line === line.toUpperCase();
  // Consecutive short phrases are a list without bullets.
  return startsBlock && (isUpperCase || !isShortPhrase(nextLine)) ? line : undefined;
}

function isShortPhrase(line: string): boolean {
  return (
    line.length <= MAX_HEADING_LENGTH &&
    line.split(/\s+/).length <= MAX_HEADING_WORD_COUNT &&
    /^[a-z].*[^.!?,;]$/i.test(line) &&
    !LABEL_PATTERN.test(line)
  );
}

function parseLine(line: string): Omit<DocumentLine, 'startsParagraph'> {
  const bullet = BULLET_PATTERN.exec(line)?.[0];
  const listNumber = LIST_NUMBER_PATTERN.exec(line)?.[0] ?? null;
  const content = line.slice((bullet ?? listNumber)?.length).trim();
  const label = LABEL_PATTERN.exec(content)?.[0] ?? null;
  return { marker: bullet ? '•' : listNumber, label, text: content.slice(label?.length).trim() };
}
