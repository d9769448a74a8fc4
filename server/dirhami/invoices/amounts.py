"""The amount columns that invoices and credit notes share."""

from collections.abc import Sequence

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from dirhami.domain.enums import Emirate, VatCategory
from dirhami.domain.line_totals import Totals, sum_totals
from dirhami.errors import ConflictError, ErrorCode

VAT_RETURN_COLUMN_NAMES = [
    "seller_emirate",
    "standard_net_fils",
    "zero_net_fils",
    "exempt_net_fils",
    "vat_fils",
]


class SaleAmounts:
    """Plain columns, so that reports aggregate in SQL without reading the encrypted lines."""

    vat_registered: Mapped[bool]
    seller_emirate: Mapped[Emirate | None]
    standard_net_fils: Mapped[int]
    zero_net_fils: Mapped[int]
    exempt_net_fils: Mapped[int]
    subtotal_fils: Mapped[int]
    vat_fils: Mapped[int]
    total_fils: Mapped[int]

    def set_amounts(self, lines: Sequence[tuple[VatCategory, Totals]]) -> None:
        net_fils = dict.fromkeys(VatCategory, 0)
        for vat_category, line_totals in lines:
            net_fils[vat_category] += line_totals.net_fils
        self.standard_net_fils = net_fils[VatCategory.STANDARD]
        self.zero_net_fils = net_fils[VatCategory.ZERO]
        self.exempt_net_fils = net_fils[VatCategory.EXEMPT]
        totals = sum_totals(line_totals for _, line_totals in lines)
        self.subtotal_fils = totals.net_fils
        self.vat_fils = totals.vat_fils
        self.total_fils = totals.total_fils

    def check_total(self, expected_total_fils: int) -> None:
        """Refuse a total other than the one that the user confirmed."""
        if self.total_fils != expected_total_fils:
            raise ConflictError(
                ErrorCode.TOTAL_MISMATCH,
                f"total_fils={self.total_fils} differs from "
                f"expected_total_fils={expected_total_fils}",
            )


def constrain_sale_amounts() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint("total_fils = subtotal_fils + vat_fils", name="total"),
        CheckConstraint(
            "subtotal_fils = standard_net_fils + zero_net_fils + exempt_net_fils", name="subtotal"
        ),
        CheckConstraint(
            "LEAST(standard_net_fils, zero_net_fils, exempt_net_fils, vat_fils) >= 0",
            name="amounts",
        ),
        CheckConstraint("vat_registered OR vat_fils = 0", name="vat"),
    )
