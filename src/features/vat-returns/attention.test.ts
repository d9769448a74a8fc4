import type { Expense } from '@/api/schema';
import { summarizeInvoice } from '@/sync/records/record-types';
import { buildDraft, buildExpense, buildIssuedInvoice } from '@test/sync/factories';

import { findAttentionRecords } from './attention';

const Q3 = { startDate: '2026-07-01', endDate: '2026-09-30' };
const Q4 = { startDate: '2026-10-01', endDate: '2026-12-31' };
const SUPPLIER = { changeSeq: 1, name: 'Reed Pen', phone: null, email: null };
const BOOKS = {
  invoices: [],
  expenses: [],
  suppliers: [
    { ...SUPPLIER, id: 'registered', trn: '133445566700003' },
    { ...SUPPLIER, id: 'unregistered', trn: null },
  ],
  vatReturns: [],
};

function buildClaim(overrides: Partial<Expense>) {
  return buildExpense({
    date: '2026-11-01',
    vatFils: 400,
    vatTreatment: 'recoverable',
    supplierId: 'registered',
    receiptImagePath: '/media/1',
    ...overrides,
  });
}

describe('findAttentionRecords', () => {
  it('finds the drafts whose earlier date is in the period', () => {
    const invoices = [
      buildDraft({ id: 'supplied', issueDate: '2027-01-03', supplyDate: '2026-12-31' }),
      buildDraft({ id: 'later', issueDate: '2027-01-01', supplyDate: '2027-01-01' }),
      buildIssuedInvoice({ issueDate: '2026-11-01', supplyDate: '2026-11-01' }),
    ].map(summarizeInvoice);

    const { drafts } = findAttentionRecords(Q4, { ...BOOKS, invoices });

    expect(drafts.map(({ id }) => id)).toEqual(['supplied']);
  });

  it.each<[string, Partial<Expense>, number, number]>([
    ['a complete claim', {}, 0, 0],
    ['no photo', { receiptImagePath: null }, 1, 0],
    ['no supplier', { supplierId: null }, 0, 1],
    ['a supplier without a TRN', { supplierId: 'unregistered' }, 0, 1],
    ['a reverse charge', { vatTreatment: 'reverse_charge', supplierId: null }, 0, 0],
    ['blocked VAT', { vatTreatment: 'blocked', supplierId: null, receiptImagePath: null }, 0, 0],
    ['no VAT', { vatFils: 0, supplierId: null, receiptImagePath: null }, 0, 0],
  ])('classifies an expense with %s', (_, overrides, noPhotoCount, noTrnCount) => {
    const expenses = [buildClaim(overrides)];

    const { noPhoto, noTrn } = findAttentionRecords(Q4, { ...BOOKS, expenses });

    expect([noPhoto.length, noTrn.length]).toEqual([noPhotoCount, noTrnCount]);
  });

  it('includes an earlier expense only as a late entry', () => {
    const expenses = [
      buildClaim({ id: 'late', date: '2026-09-01', receiptImagePath: null }),
      buildClaim({ date: '2026-09-01', receiptImagePath: null, vatReturnId: 'filing' }),
    ];

    const beforeFiling = findAttentionRecords(Q4, { ...BOOKS, expenses });
    const afterFiling = findAttentionRecords(Q4, { ...BOOKS, expenses, vatReturns: [Q3] });

    expect(beforeFiling.noPhoto).toEqual([]);
    expect(afterFiling.noPhoto.map(({ id }) => id)).toEqual(['late']);
  });
});
