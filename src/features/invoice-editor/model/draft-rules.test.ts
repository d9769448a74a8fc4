import { buildEditorDraft, buildLine } from '@test/editor-factories';
import { buildBusiness, buildCustomer, buildDraft } from '@test/sync/factories';

import { duplicateDraft, loadDraft } from './draft';
import {
  buildIssueInput,
  type DraftContext,
  findIssueProblem,
  getDates,
  getFormat,
  isFullFormatForced,
} from './draft-rules';
import { changeDate } from './invoice-dates';

const LARGE_LINES = [buildLine({ quantity: '1', unitPriceFils: 1_200_000 })];
const REGISTERED_CUSTOMER = buildCustomer({ trn: '123456789700003' });
const TODAY_DATES = { issueDate: '2027-01-10', supplyDate: '2027-01-10', dueDate: '2027-01-24' };

function buildContext(overrides: Partial<DraftContext> = {}): DraftContext {
  return { business: buildBusiness(), customer: null, today: '2027-01-10', ...overrides };
}

describe('format', () => {
  it.each([
    ['a walk-in sale', null, 'simplified'],
    ['a customer without an address', buildCustomer(), 'simplified'],
    ['a customer with an address', buildCustomer({ address: 'Dubai' }), 'full'],
  ])('starts %s in a format that needs nothing more', (_name, customer, expectedFormat) => {
    expect(getFormat(buildEditorDraft(), buildContext({ customer }))).toBe(expectedFormat);
  });

  it('is forced to full for a large sale to a registered customer', () => {
    const draft = buildEditorDraft({ chosenFormat: 'simplified', lines: LARGE_LINES });

    expect(isFullFormatForced(draft, buildContext({ customer: REGISTERED_CUSTOMER }))).toBe(true);
  });
});

describe('dates', () => {
  it('follow today in an old draft whose dates the user did not set', () => {
    expect(getDates(loadDraft('invoice-1', buildDraft()), buildContext())).toEqual(TODAY_DATES);
  });

  it('stay in a draft whose dates the user set', () => {
    const draft = loadDraft('invoice-1', buildDraft({ hasCustomDates: true }));

    expect(getDates(draft, buildContext()).issueDate).toBe('2026-01-05');
  });

  it('follow today in a duplicate', () => {
    const draft = duplicateDraft('invoice-2', buildDraft({ hasCustomDates: true }));

    expect(getDates(draft, buildContext())).toEqual(TODAY_DATES);
  });

  it('move together with the issue date', () => {
    expect(changeDate(TODAY_DATES, 'issueDate', '2027-01-01')).toEqual({
      issueDate: '2027-01-01',
      supplyDate: '2027-01-01',
      dueDate: '2027-01-15',
    });
  });

  it('keep a separate supply date when the issue date moves', () => {
    const dates = { ...TODAY_DATES, supplyDate: '2026-12-20' };

    expect(changeDate(dates, 'issueDate', '2027-01-01').supplyDate).toBe('2026-12-20');
  });
});

describe('findIssueProblem', () => {
  it.each([
    ['noLines', { lines: [] }, null],
    ['zeroTotal', { lines: [buildLine({ unitPriceFils: 0 })] }, null],
    ['totalTooLarge', { lines: [buildLine({ unitPriceFils: 50_000_000_000 })] }, null],
    ['invalidLine', { lines: [buildLine({ description: '' })] }, null],
    ['notesTooLong', { notes: 'a'.repeat(2001) }, null],
    ['customerRequired', { chosenFormat: 'full' as const }, null],
    ['addressRequired', { lines: LARGE_LINES }, REGISTERED_CUSTOMER],
  ])('finds %s', (expectedType, overrides, customer) => {
    const problem = findIssueProblem(buildEditorDraft(overrides), buildContext({ customer }));

    expect(problem?.type).toBe(expectedType);
  });

  it('requires no customer of a business that is not registered', () => {
    const context = buildContext({ business: buildBusiness({ vatRegistered: false }) });

    expect(findIssueProblem(buildEditorDraft({ chosenFormat: 'full' }), context)).toBeNull();
  });
});

describe('buildIssueInput', () => {
  it('pays the whole total today for "Paid now"', () => {
    const draft = buildEditorDraft({ payment: { method: 'card', reference: ' ' } });

    expect(buildIssueInput(draft, buildContext(), 'payment-1').payment).toEqual({
      id: 'payment-1',
      amountFils: 21000,
      date: '2027-01-10',
      method: 'card',
      reference: null,
    });
  });

  it('dates the payment of a back-dated invoice on its issue date', () => {
    const draft = buildEditorDraft({
      customDates: changeDate(TODAY_DATES, 'issueDate', '2027-01-08'),
      payment: { method: 'cash', reference: '' },
    });

    expect(buildIssueInput(draft, buildContext(), 'payment-1').payment?.date).toBe('2027-01-08');
  });

  it('omits a customer that was deleted', () => {
    const draft = buildEditorDraft({ customerId: 'deleted-customer' });

    expect(buildIssueInput(draft, buildContext(), 'payment-1').customerId).toBeNull();
  });
});
