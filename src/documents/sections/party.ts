import { type Label, LABELS } from '../labels';
import type { Block } from '../layout/box';
import { createStack } from '../layout/stack';
import {
  type Alignment,
  createFittedText,
  createInlineText,
  createText,
  measureInlineText,
  type TextStyle,
} from '../layout/text';
import type { BankDetails, Party } from '../models/document-model';
import { createLabel, toArabicStyle } from './bilingual-text';
import type { Typography } from './theme';

const SPAN_SEPARATOR = '  ';

export function createPartyName(party: Party, style: TextStyle, align: Alignment = 'left'): Block {
  const spans = [
    { text: party.name, style },
    { text: party.arabicName ?? '', style: toArabicStyle(style) },
  ];
  return createInlineText(spans, align, SPAN_SEPARATOR);
}

/** "TRN 100… رقم التسجيل الضريبي" on one line, or the label above the value in a narrow column. */
function createIdentifier(label: Label, value: string, type: Typography, align: Alignment): Block {
  const valueStyle = { ...type.body, isBold: true };
  const labelStyle = { size: type.body.size - 1, color: type.label.color };
  const spans = [
    { text: `${label.en} ${value}`, style: valueStyle },
    { text: label.ar, style: labelStyle },
  ];
  const stacked = createStack([
    createLabel(label, { ...labelStyle, color: type.body.color }, align),
    createFittedText(value, valueStyle, align),
  ]);
  return (width) =>
    measureInlineText(spans, SPAN_SEPARATOR) <= width
      ? createInlineText(spans, align, SPAN_SEPARATOR)(width)
      : stacked(width);
}

/** Address, contact details and TRN. */
export function createPartyDetails(
  party: Party,
  type: Typography,
  align: Alignment = 'left',
): Block {
  return createStack([
    ...party.lines.map((line) => createText(line, type.body, align)),
    createInlineText(
      party.contacts.map((text) => ({ text, style: type.body })),
      align,
    ),
    party.trn !== null && createIdentifier(LABELS.trn, party.trn, type, align),
  ]);
}

export function createParty(party: Party, type: Typography, align: Alignment = 'left'): Block {
  return createStack(
    [
      createLabel(party.label, type.label, align),
      createPartyName(party, type.name, align),
      createPartyDetails(party, type, align),
    ],
    3,
  );
}

export function createBankDetails(bank: BankDetails, type: Typography): Block {
  const account = createStack([
    ...bank.lines.map((line) => createText(line, type.body)),
    bank.iban !== null && createIdentifier(LABELS.iban, bank.iban, type, 'left'),
  ]);
  return createStack([createLabel(LABELS.bankDetails, type.label), account], 3);
}
