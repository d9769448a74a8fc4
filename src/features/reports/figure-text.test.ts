import { describeFigure, formatShare } from './figure-text';

describe('describeFigure', () => {
  it('calls a negative net payable refundable', () => {
    expect(describeFigure('net_payable', -600)).toEqual({
      labelKey: 'reports.negativeFigures.net_payable',
      fils: 600,
    });
  });

  it('keeps the sign of negative sales', () => {
    expect(describeFigure('sales', -600)).toEqual({
      labelKey: 'reports.figures.sales',
      fils: -600,
    });
  });
});

describe('formatShare', () => {
  it.each([
    [1, '<1%'],
    [335, '34%'],
    [1000, '100%'],
  ])('formats %i of 1000 as "%s"', (fils, expectedText) => {
    expect(formatShare(fils, 1000)).toBe(expectedText);
  });
});
