import { formatMoney } from '@/domain/money';
import type { Translate } from '@/i18n';
import type { Command } from '@/sync';

/** The name, category or amount by which the owner recognises a command. */
export function getCommandDetail(command: Command, t: Translate): string | null {
  switch (command.operation) {
    case 'customer.save':
    case 'item.save':
    case 'supplier.save':
      return command.body.name;
    case 'expense.save':
      return t(`common.expenseCategory.${command.body.category}`);
    case 'payment.record':
      return formatMoney(command.body.amountFils);
    case 'invoice.issue':
    case 'creditNote.issue':
      return command.body.expectedTotalFils ? formatMoney(command.body.expectedTotalFils) : null;
    default:
      return null;
  }
}
