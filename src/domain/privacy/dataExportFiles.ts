import { escape } from 'es-toolkit/string/escape';
import { kebabCase } from 'es-toolkit/string/kebabCase';

import type { LocalDate } from '../schema/fields';
import { formatCount } from '../text/format';
import { normaliseText } from '../text/search';
import { formatDateWithYear } from '../time/format';
import type { DataSection } from './dataExport';

const STYLESHEET = `
body { font: 15px/1.4 system-ui, sans-serif; margin: 2em; }
table { border-collapse: collapse; }
th, td { border: 1px solid silver; padding: 0.4em 0.6em; text-align: left; vertical-align: top; }
th { background: whitesmoke; }
td { min-width: 6em; white-space: pre-wrap; }`;

export interface DataExport {
  subjectName: string;
  organisationName: string;
  exportedOn: LocalDate;
  timeZone: string;
  omissions: string[];
  sections: DataSection[];
}

export function buildJsonFile(dataExport: DataExport) {
  return {
    name: formatFileName(dataExport, 'json'),
    mimeType: 'application/json',
    text: JSON.stringify(dataExport, null, 2),
  };
}

/** Returns a self-contained page that any browser can show and print. */
export function buildHtmlFile(dataExport: DataExport) {
  const { subjectName, organisationName, exportedOn, timeZone, omissions, sections } = dataExport;
  const title = `Data held about ${subjectName}`;
  const origin = `Exported by ${organisationName} on ${formatDateWithYear(exportedOn)}. Times are in the ${timeZone} time zone.`;
  const lines = [
    '<!doctype html>',
    '<html lang="en-GB">',
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    renderText('title', title),
    `<style>${STYLESHEET}</style>`,
    renderText('h1', title),
    renderText('p', origin),
    `<ol>${sections.map(renderContentsItem).join('')}</ol>`,
    renderText('h2', 'What is left out'),
    `<ul>${omissions.map((omission) => renderText('li', omission)).join('')}</ul>`,
    ...sections.map(renderSection),
    '</html>',
  ];
  return {
    name: formatFileName(dataExport, 'html'),
    mimeType: 'text/html',
    text: lines.join('\n'),
  };
}

function formatFileName({ subjectName, exportedOn }: DataExport, extension: string): string {
  return `data-${kebabCase(normaliseText(subjectName))}-${exportedOn}.${extension}`;
}

function renderText(tagName: string, text: string): string {
  return `<${tagName}>${escape(text)}</${tagName}>`;
}

function renderContentsItem({ title, records }: DataSection, index: number): string {
  const link = `<a href="#section-${index}">${escape(title)}</a>`;
  return `<li>${link} (${formatCount(records.length, 'record')})</li>`;
}

function renderSection({ title, records }: DataSection, index: number): string {
  const rows = renderCells(records).map((cells) => `<tr>${cells.join('')}</tr>`);
  return `<h2 id="section-${index}">${escape(title)}</h2>\n<table>\n${rows.join('\n')}\n</table>`;
}

/** Returns the cells by row: a row per record, or a row per field if there is only one record. */
function renderCells(records: DataSection['records']): string[][] {
  const [firstRecord = {}] = records;
  if (records.length === 1) {
    return Object.entries(firstRecord).map(([label, value]) => [
      renderText('th', label),
      renderText('td', value),
    ]);
  }
  const usedLabels = Object.keys(firstRecord).filter((label) =>
    records.some((record) => record[label] !== ''),
  );
  return [
    usedLabels.map((label) => renderText('th', label)),
    ...records.map((record) => usedLabels.map((label) => renderText('td', record[label] ?? ''))),
  ];
}
