from datetime import date
from uuid import UUID

from dirhami.businesses.service import get_business
from dirhami.domain.enums import ExpenseCategory, VatTreatment
from dirhami.domain.input_limits import MAX_AMOUNT_FILS
from dirhami.domain.line_totals import STANDARD_VAT_RATE, split_amount
from dirhami.errors import ConflictError, ErrorCode, InvalidInputError
from dirhami.expenses.models import ExpenseRow
from dirhami.expenses.schemas import ExpenseInput
from dirhami.plans.limits import count_created_expense
from dirhami.suppliers.models import SupplierRow
from dirhami.writes.write import Write


async def save_expense(write: Write, expense_id: UUID, body: ExpenseInput) -> None:
    expense = await write.find(ExpenseRow, expense_id)
    if expense is None:
        await count_created_expense(write)
        expense = ExpenseRow(id=expense_id, created_at=write.now)
    previous_figures = get_vat_return_figures(expense)
    await set_supplier(write, expense, body.supplier_id)
    await set_vat(write, expense, body)
    expense.assign_fields(body, exclude=("supplier_id", "vat_fils", "vat_treatment"))
    if get_vat_return_figures(expense) != previous_figures:
        check_not_filed(expense)
    write.save(expense)


async def delete_expense(write: Write, expense_id: UUID) -> None:
    expense = await write.find(ExpenseRow, expense_id)
    if expense is not None:
        check_not_filed(expense)
    await write.delete(ExpenseRow, expense_id)


def get_vat_return_figures(expense: ExpenseRow) -> tuple[date, int, int, VatTreatment]:
    return expense.date, expense.net_fils, expense.vat_fils, expense.vat_treatment


def check_not_filed(expense: ExpenseRow) -> None:
    if expense.vat_return_id is not None:
        raise ConflictError(
            ErrorCode.IN_FILED_VAT_RETURN,
            f"expense_id={expense.id} is in vat_return_id={expense.vat_return_id}",
        )


async def set_supplier(write: Write, expense: ExpenseRow, supplier_id: UUID | None) -> None:
    # An expense whose supplier was deleted has no supplier_id, and keeps its supplier_name.
    if supplier_id == expense.supplier_id:
        return
    expense.supplier_id = supplier_id
    expense.supplier_name = None
    if supplier_id is not None:
        supplier = await write.get(SupplierRow, supplier_id, ErrorCode.SUPPLIER_NOT_FOUND)
        expense.supplier_name = supplier.name


def get_default_vat_treatment(category: ExpenseCategory) -> VatTreatment:
    is_entertainment = category == ExpenseCategory.ENTERTAINMENT
    return VatTreatment.BLOCKED if is_entertainment else VatTreatment.RECOVERABLE


async def set_vat(write: Write, expense: ExpenseRow, body: ExpenseInput) -> None:
    treatment = body.vat_treatment or get_default_vat_treatment(body.category)
    # An edit that keeps the treatment is not affected by a later change of registration.
    if treatment != expense.vat_treatment:
        expense.vat_registered = (await get_business(write)).vat_registered
    expense.vat_treatment = treatment if expense.vat_registered else VatTreatment.BLOCKED
    expense.vat_fils = body.vat_fils
    if treatment == VatTreatment.REVERSE_CHARGE:
        # The supplier charged no VAT, and only a registered business accounts for it itself.
        totals = split_amount(body.net_fils, STANDARD_VAT_RATE, prices_include_vat=False)
        expense.vat_fils = totals.vat_fils if expense.vat_registered else 0
    total_fils = body.net_fils + expense.vat_fils
    if total_fils > MAX_AMOUNT_FILS:
        message = f"total_fils={total_fils} exceeds max_amount_fils={MAX_AMOUNT_FILS}"
        raise InvalidInputError(ErrorCode.TOTAL_TOO_LARGE, message, field="netFils")
