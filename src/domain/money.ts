import { Decimal } from './decimal';

export const FILS_PER_DIRHAM = 100;
export const CURRENCY_CODE = 'AED';

const MINUS_SIGN = '\u2212';

/** 123450 becomes "AED 1,234.50", and -600 becomes "−AED 6.00". */
export function formatMoney(fils: number): string {
  return `${getSign(fils)}${CURRENCY_CODE} ${formatAmount(Math.abs(fils))}`;
}

/** 123450 becomes "1,234.50", and -600 becomes "−6.00". */
export function formatAmount(fils: number): string {
  return getSign(fils) + groupThousands(formatEditableAmount(Math.abs(fils)));
}

/** The text of an amount field, without grouping: 123450 becomes "1234.50". */
export function formatEditableAmount(fils: number): string {
  const absoluteFils = Math.abs(fils);
  const dirhams = Math.floor(absoluteFils / FILS_PER_DIRHAM);
  const fraction = String(absoluteFils % FILS_PER_DIRHAM).padStart(2, '0');
  return `${getSign(fils)}${dirhams}.${fraction}`;
}

/** Every way in which a search may spell an amount: "AED 1,234.50 1234.50". */
export function getAmountSearchText(fils: number): string {
  const amountText = formatEditableAmount(Math.abs(fils));
  const sign = getSign(fils);
  return `${sign}${CURRENCY_CODE} ${groupThousands(amountText)} ${sign}${amountText}`;
}

/** Removes trailing zeros: "2.500" becomes "2.5". The result also suits a quantity field. */
export function formatQuantity(quantity: string): string {
  return new Decimal(quantity).toFixed();
}

function getSign(fils: number): string {
  return fils < 0 ? MINUS_SIGN : '';
}

function groupThousands(amountText: string): string {
  let groupedText = amountText;
  for (let index = amountText.indexOf('.') - 3; index > 0; index -= 3) {
    groupedText = `${groupedText.slice(0, index)},${groupedText.slice(index)}`;
  }
  return groupedText;
}
