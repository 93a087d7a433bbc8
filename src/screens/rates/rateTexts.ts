import type { ExportKind } from '@/src/domain/pay/payExport';

export const RATE_TEXTS = {
  payroll: {
    title: 'Pay rates',
    noun: 'rate',
    addLabel: 'Add a rate',
    removedMessage: 'Rate removed',
    emptyTitle: 'No pay rates yet',
    emptyMessage:
      'Add one to get amounts in your payroll files. Until then they show time and miles.',
    footnote:
      'A carer’s own rate overrides the one for all carers. Exports already made never change.',
  },
  invoice: {
    title: 'Charges',
    noun: 'charge',
    addLabel: 'Add a charge',
    removedMessage: 'Charge removed',
    emptyTitle: 'No charges yet',
    emptyMessage: 'Add an hourly charge for all clients to start invoicing.',
    footnote:
      'A client’s own charge overrides the one for all clients. Invoices already exported never change.',
  },
} satisfies Record<ExportKind, Record<string, string>>;
