import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { ImportKind } from '@/src/domain/imports/importPreview';
import { formatCount } from '@/src/domain/text/format';

export const IMPORT_OFFLINE_MESSAGE = 'Importing needs a connection.';

interface ImportAppearance {
  icon: IconName;
  tone: Tone;
  label: string;
  screenTitle: string;
  description: string;
  rowTitle: string;
  formatRecordCount: (count: number) => string;
}

export const IMPORT_APPEARANCES: Record<ImportKind, ImportAppearance> = {
  staff: {
    icon: 'user-nurse',
    tone: 'teal',
    label: 'Staff',
    screenTitle: 'Import staff',
    description: 'Carers and managers',
    rowTitle: 'One row for each person',
    formatRecordCount: (count) => formatCount(count, 'person', 'people'),
  },
  clients: {
    icon: 'house-user',
    tone: 'purple',
    label: 'Clients',
    screenTitle: 'Import clients',
    description: 'Addresses, contacts and warnings',
    rowTitle: 'One row for each client',
    formatRecordCount: (count) => formatCount(count, 'client'),
  },
  visits: {
    icon: 'calendar-week',
    tone: 'info',
    label: 'Recurring visits',
    screenTitle: 'Import visits',
    description: 'Who visits whom, and when',
    rowTitle: 'One row for each recurring visit',
    formatRecordCount: (count) => formatCount(count, 'recurring visit'),
  },
};
