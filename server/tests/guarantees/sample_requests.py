"""A request that sets every field, for every operation. Add one for each new route."""

from tests.support.factories import TODAY, build_image, create_id
from tests.vat_returns.returns import Q1, build_filing

PAGE = {"limit": 50, "cursor": f'["2099-01-01","2099-01-01T00:00:00Z","{create_id()}"]'}
COUNTERS = {"nextInvoiceSeq": 50, "nextReceiptSeq": 50, "nextCreditNoteSeq": 50}
# The first needs the emailed code and the second a restored database. Every other sample succeeds.
REFUSAL_STATUS_CODES = {"auth.verifyCode": 400, "business.advanceCounters": 409}


def build_sample_requests(account):
    return build_account_requests(account) | build_record_requests(account) | REPORT_REQUESTS


def build_account_requests(account):
    email = account.owner.email
    return {
        "health.get": {},
        "auth.requestCode": {"body": {"email": email, "language": "en"}},
        "auth.verifyCode": {"body": {"email": email, "code": "wrong"}},
        "auth.signOut": {},
        "account.get": {},
        "account.delete": {},
        "account.restore": {},
        "plan.list": {},
        "plan.getEntitlement": {},
        "plan.checkFeature": {"path": {"feature": "reportExport"}},
        "plan.requestUpgrade": {"body": {"planId": "standard", "billingPeriod": "annual"}},
        "business.save": {"body": account.build_business()},
        "business.advanceCounters": {"body": COUNTERS},
        "media.upload": {"form": {"file": build_image(), "id": create_id()}},
        "media.get": {"path": {"id": account.image_path.removeprefix("/media/")}},
    }


def build_record_requests(account):
    def address_record(role, **parts):
        return {"path": {"id": account.get_id(role)}, **parts}

    issue_fields = {"expectedTotalFils": 21000, "payment": account.build_payment()}
    invoice_id = account.get_id("invoice")
    return {
        "customer.save": address_record("customer", body=account.build_customer()),
        "customer.delete": address_record("unused_customer"),
        "item.save": address_record("item", body=account.build_item()),
        "item.delete": address_record("item"),
        "supplier.save": address_record("supplier", body=account.build_supplier()),
        "supplier.delete": address_record("supplier"),
        "invoice.saveDraft": address_record("draft", body=account.build_invoice()),
        "invoice.deleteDraft": address_record("draft"),
        "invoice.issue": address_record("draft", body=account.build_invoice() | issue_fields),
        "invoice.markShared": address_record("invoice"),
        "invoice.void": address_record("unpaid_invoice"),
        "payment.record": {"body": {"invoiceId": invoice_id, **account.build_payment()}},
        "payment.reverse": address_record("payment", body={"date": TODAY, "reason": account.text}),
        "creditNote.issue": {"body": account.build_credit_note()},
        "expense.save": address_record("expense", body=account.build_expense()),
        "expense.delete": address_record("expense"),
        "vatReturn.file": {"body": build_filing(account.records["unfiled_return"])},
        "vatReturn.undoFiling": address_record("vat_return"),
    }


REPORT_REQUESTS = {
    "changes.list": {"query": {"cursor": 0, "limit": 1000}},
    "export.getArchiveSummary": {},
    "export.getArchive": {},
    "export.getAccountantSummary": {"query": Q1},
    "export.getAccountantExport": {"query": Q1},
    "report.getDashboard": {},
    "report.getVatSummary": {"query": Q1},
    "report.getProfitAndLoss": {"query": Q1},
    "report.listDocuments": {"query": {**Q1, **PAGE, "figure": "profit", "category": None}},
    "report.getAgeing": {},
    "report.listAgeingDocuments": {"query": {**PAGE, "bucket": "not_due"}},
    "report.listVatPeriods": {},
    "report.getVatReturn": {"query": Q1},
    "report.listVatBoxDocuments": {
        "query": {**Q1, **PAGE, "box": "14", "column": "vat", "lateOnly": False}
    },
    "report.getVatDifferences": {"query": Q1},
    "report.listVatDifferenceDocuments": {"query": {**Q1, **PAGE, "reason": "late_entry"}},
}
