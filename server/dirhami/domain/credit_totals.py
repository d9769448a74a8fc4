"""Net and VAT that a credit note takes from an invoice line."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import Protocol

from dirhami.domain.line_totals import Totals, split_amount
from dirhami.domain.rounding import round_half_up


class IssuedLine(Protocol):
    """The stored figures of a line of an issued invoice."""

    @property
    def quantity(self) -> Decimal: ...
    @property
    def vat_rate(self) -> Decimal: ...
    @property
    def line_net_fils(self) -> int: ...
    @property
    def line_vat_fils(self) -> int: ...


class LineCredit(Protocol):
    """An earlier credit note line. `quantity` is None for a credit by amount."""

    @property
    def quantity(self) -> Decimal | None: ...
    @property
    def net_fils(self) -> int: ...
    @property
    def vat_fils(self) -> int: ...


@dataclass(frozen=True)
class CreditableLine:
    """An invoice line and what its earlier credits left of it.

    The two amounts are in the invoice's price mode. `remaining_totals` is the credit of all that
    remains.
    """

    prices_include_vat: bool
    vat_rate: Decimal
    quantity: Decimal
    amount_fils: int
    remaining_quantity: Decimal
    remaining_amount_fils: int
    remaining_totals: Totals


def build_creditable_line(
    line: IssuedLine, earlier_credits: Sequence[LineCredit], *, prices_include_vat: bool
) -> CreditableLine:
    """Subtract `earlier_credits`, which must all be credits of `line`."""
    line_totals = Totals(net_fils=line.line_net_fils, vat_fils=line.line_vat_fils)
    remaining_totals = Totals(
        net_fils=line.line_net_fils - sum(credit.net_fils for credit in earlier_credits),
        vat_fils=line.line_vat_fils - sum(credit.vat_fils for credit in earlier_credits),
    )
    credited_quantity = sum(credit.quantity or Decimal(0) for credit in earlier_credits)
    return CreditableLine(
        prices_include_vat=prices_include_vat,
        vat_rate=line.vat_rate,
        quantity=line.quantity,
        amount_fils=_get_amount(line_totals, prices_include_vat),
        remaining_quantity=line.quantity - credited_quantity,
        remaining_amount_fils=_get_amount(remaining_totals, prices_include_vat),
        remaining_totals=remaining_totals,
    )


def calculate_credit_by_amount(line: CreditableLine, amount_fils: int) -> Totals:
    """Credit `amount_fils`, in the invoice's price mode, capped at what remains of `line`."""
    if amount_fils >= line.remaining_amount_fils:
        return line.remaining_totals
    totals = split_amount(amount_fils, line.vat_rate, prices_include_vat=line.prices_include_vat)
    return Totals(
        net_fils=min(totals.net_fils, line.remaining_totals.net_fils),
        vat_fils=min(totals.vat_fils, line.remaining_totals.vat_fils),
    )


def calculate_credit_by_quantity(line: CreditableLine, quantity: Decimal) -> Totals:
    """Credit the share of the discounted amount for `quantity`, capped at what remains."""
    # The last unit takes the rounding remainder of the earlier shares.
    if quantity >= line.remaining_quantity:
        return line.remaining_totals
    amount_fils = round_half_up(line.amount_fils * Fraction(quantity) / Fraction(line.quantity))
    return calculate_credit_by_amount(line, amount_fils)


def calculate_refund(*, credit_total_fils: int, balance_fils: int) -> int:
    """Return the part of a credit that exceeds the invoice's balance before the credit."""
    return max(credit_total_fils - balance_fils, 0)


def _get_amount(totals: Totals, prices_include_vat: bool) -> int:
    return totals.total_fils if prices_include_vat else totals.net_fils
