import { describe, expect, it } from 'vitest';

import { buildStaff } from '@/dev/fixtures/builders';
import { buildCsvFile } from '@/dev/fixtures/spreadsheets';
import { getNewRecords } from '@/src/domain/imports/importPreview';
import { formatTemplateCsv } from '@/src/domain/imports/templates';

import { previewStaff } from '../previewStaff';

const AMY = buildStaff({ displayName: 'Amy Khan', email: 'amy@example.com' });

function previewLines(...lines: string[]) {
  return previewStaff(buildCsvFile([formatTemplateCsv('staff').trim(), ...lines]), [AMY]);
}

describe('previewStaff', () => {
  it('reads every column of the template', async () => {
    const preview = await previewLines('Zoë Lee,Zoe@Example.com,7700900123,MANAGER,bike');

    expect(getNewRecords(preview)[0]?.details).toMatchObject({
      displayName: 'Zoë Lee',
      email: 'zoe@example.com',
      phone: '07700 900123',
      role: 'manager',
      travelMode: 'bicycle',
    });
  });

  it('defaults to a carer who drives', async () => {
    const preview = await previewLines('Zoë Lee,zoe@example.com');

    expect(getNewRecords(preview)[0]?.details).toMatchObject({ role: 'carer', travelMode: 'car' });
  });

  it('reports each invalid cell by row and column', async () => {
    const { rows } = await previewLines('', 'Zoë Lee,zoe.example.com,,Senior carer');

    expect(rows[0]).toMatchObject({
      rowNumber: 3,
      errors: [
        { column: 'Column B · E-mail', text: 'zoe.example.com' },
        { column: 'Column D · Role', text: 'Senior carer' },
      ],
    });
  });

  it('rejects a row that has more cells than headings', async () => {
    const { rows } = await previewLines('Lee,Zoë,zoe@example.com,,Carer,Car');

    expect(rows[0]).toMatchObject({ errors: [{ column: 'Column F', text: 'Car' }] });
  });

  it('skips a stored e-mail address', async () => {
    const { rows } = await previewLines('Amy K,AMY@example.com');

    expect(rows[0]?.status).toBe('skipped');
  });

  it('skips the e-mail address of an earlier row', async () => {
    const { rows } = await previewLines('Zoë Lee,zoe@example.com', 'Zoe Lee,zoe@example.com');

    expect(rows[1]).toMatchObject({ reason: 'Same e-mail address as row 2' });
  });

  it('rejects a stored name with another e-mail address', async () => {
    const { rows } = await previewLines('Amy Khan,amy.khan@example.com');

    expect(rows[0]).toHaveProperty('errors.0.message', expect.stringContaining(AMY.email));
  });
});
