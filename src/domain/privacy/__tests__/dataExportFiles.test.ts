import { describe, expect, it } from 'vitest';

import { buildHtmlFile, buildJsonFile, type DataExport } from '../dataExportFiles';

function buildExport(overrides: Partial<DataExport> = {}): DataExport {
  return {
    subjectName: 'Zoë O’Neill',
    organisationName: 'Oakwood Home Care',
    exportedOn: '2027-01-12',
    timeZone: 'Europe/London',
    omissions: ['The key-safe code'],
    sections: [
      { title: 'Personal details', records: [{ Name: 'Zoë O’Neill', Phone: '0113 496 0000' }] },
      { title: 'Logs', records: [{ Type: 'Pain' }, { Type: 'Weight' }] },
    ],
    ...overrides,
  };
}

describe('buildHtmlFile', () => {
  it('names the file after the subject and the date', () => {
    expect(buildHtmlFile(buildExport()).name).toBe('data-zoe-oneill-2027-01-12.html');
  });

  it('renders a row per record', () => {
    expect(buildHtmlFile(buildExport()).text).toContain(
      '<tr><th>Type</th></tr>\n<tr><td>Pain</td></tr>\n<tr><td>Weight</td></tr>',
    );
  });

  it('renders a row per field of a single record', () => {
    expect(buildHtmlFile(buildExport()).text).toContain('<th>Phone</th><td>0113 496 0000</td>');
  });

  it('omits a column that is empty in every record', () => {
    const record = { Type: 'Pain', Comment: '' };

    const { text } = buildHtmlFile(
      buildExport({ sections: [{ title: 'Logs', records: [record, record] }] }),
    );

    expect(text).not.toContain('Comment');
  });

  it('escapes markup in typed text', () => {
    const markup = '<script>alert(1)</script>';
    const dataExport = buildExport({
      subjectName: markup,
      organisationName: markup,
      sections: [{ title: 'Logs', records: [{ Text: markup }, { Text: markup }] }],
    });

    const { text } = buildHtmlFile(dataExport);

    expect(text).not.toContain('<script>');
  });
});

describe('buildJsonFile', () => {
  it('holds the whole export', () => {
    expect(JSON.parse(buildJsonFile(buildExport()).text)).toEqual(buildExport());
  });
});
