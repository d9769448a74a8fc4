from datetime import date, datetime
from types import SimpleNamespace

from dirhami.domain.invoice_rules import (
    calculate_balance,
    derive_invoice_status,
    is_simplified_format_allowed,
)
from tests.domain.contract_cases import parametrize_cases


def parse_instant(text):
    return datetime.fromisoformat(text) if text else None


def parse_invoice(fields):
    return SimpleNamespace(
        issued_at=parse_instant(fields["issuedAt"]),
        voided_at=parse_instant(fields["voidedAt"]),
        due_date=date.fromisoformat(fields["dueDate"]),
        total_fils=fields["totalFils"],
        paid_fils=fields["paidFils"],
        credited_fils=fields["creditedFils"],
        refunded_fils=fields["refundedFils"],
    )


@parametrize_cases("invoice-status")
def test_calculate_balance(case):
    assert calculate_balance(parse_invoice(case["invoice"])) == case["expectedBalanceFils"]


@parametrize_cases("invoice-status")
def test_derive_invoice_status(case):
    status = derive_invoice_status(
        parse_invoice(case["invoice"]), date.fromisoformat(case["today"])
    )

    assert status == case["expectedStatus"]


@parametrize_cases("invoice-format")
def test_is_simplified_format_allowed(case):
    is_allowed = is_simplified_format_allowed(
        total_fils=case["totalFils"],
        customer_trn=case["customerTrn"],
        vat_registered=case["vatRegistered"],
    )

    assert is_allowed == case["expectedAllowed"]
