"""A signed-in API client."""

import re
from uuid import UUID

from httpx import ASGITransport, AsyncClient

from dirhami.plans.enums import PlanId, PlanStatus
from dirhami.plans.service import set_plan
from dirhami.writes.writer import Writer
from tests.support import factories
from tests.support.factories import create_id


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.status_code == 200, response.text
    return response.json()


def read_error(response):
    """Return the status code and the error code of a response."""
    return response.status_code, response.json().get("code")


def create_client(app, **transport_options):
    return AsyncClient(transport=ASGITransport(app, **transport_options), base_url="http://test")


async def request_code(app, email):
    """Request a sign-in code and return it from the email."""
    response = await create_client(app).post("/auth/code", json={"email": email})
    assert response.status_code == 204, response.text
    mail = app.state.context.services.mail_sender.list_mails(email)[0]
    return re.search(r"[0-9]{6}", mail.text)[0]


async def sign_in(app, email=None):
    email = email or factories.create_email()
    body = {"email": email, "code": await request_code(app, email)}
    return Owner(app, read_json(await create_client(app).post("/auth/verify", json=body)))


class Owner:
    """get, put, post and delete return the response. The other methods must succeed."""

    def __init__(self, app, sign_in_result):
        self.id = UUID(sign_in_result["account"]["id"])
        self.email = sign_in_result["account"]["email"]
        self.token = sign_in_result["token"]
        self.client = create_client(app)
        self.client.headers["Authorization"] = f"Bearer {self.token}"
        self.run = Writer(app.state.context, self.id).run

    async def send(self, method, path, body=None, *, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key or create_id()}
        return await self.client.request(method, path, json=body, headers=headers)

    async def get(self, path, **params):
        return await self.client.get(path, params=params)

    async def put(self, path, body, **options):
        return await self.send("PUT", path, body, **options)

    async def post(self, path, body=None, **options):
        return await self.send("POST", path, body, **options)

    async def delete(self, path, **options):
        return await self.send("DELETE", path, **options)

    async def list_changes(self, **params):
        return read_json(await self.get("/changes", **params))

    async def get_record(self, list_name, record_id):
        records = (await self.list_changes())[list_name]
        return next(record for record in records if record["id"] == record_id)

    async def set_plan(self, plan_id, plan_status="active"):
        await self.run(set_plan, PlanId(plan_id), PlanStatus(plan_status))

    async def get_entitlement(self):
        return read_json(await self.get("/plans/entitlement"))

    async def save_record(self, list_name, body, record_id=None):
        response = await self.put(f"/{list_name}/{record_id or create_id()}", body)
        return read_json(response)[list_name][0]

    async def save_business(self, **overrides):
        response = await self.put("/business", factories.build_business(**overrides))
        return read_json(response)["business"]

    async def save_customer(self, record_id=None, **overrides):
        return await self.save_record("customers", factories.build_customer(**overrides), record_id)

    async def save_supplier(self, record_id=None, **overrides):
        return await self.save_record("suppliers", {"name": "Reed Pen", **overrides}, record_id)

    async def save_expense(self, record_id=None, **overrides):
        return await self.save_record("expenses", factories.build_expense(**overrides), record_id)

    async def save_draft(self, record_id=None, **overrides):
        return await self.save_record("invoices", factories.build_invoice(**overrides), record_id)

    async def post_issue(self, record_id=None, **overrides):
        path = f"/invoices/{record_id or create_id()}/issue"
        return await self.post(path, factories.build_issue(**overrides))

    async def issue_invoice(self, record_id=None, **overrides):
        return read_json(await self.post_issue(record_id, **overrides))["invoices"][0]

    async def post_payment(self, invoice, **overrides):
        body = factories.build_payment(invoiceId=invoice["id"], **overrides)
        return await self.post("/payments", body)

    async def record_payment(self, invoice, **overrides):
        return read_json(await self.post_payment(invoice, **overrides))["payments"][0]

    async def post_reversal(self, payment, **overrides):
        body = {"date": factories.TODAY, "reason": "Bounced cheque", **overrides}
        return await self.post(f"/payments/{payment['id']}/reverse", body)

    async def post_credit_note(self, invoice, **overrides):
        body = factories.build_credit_note(invoiceId=invoice["id"], **overrides)
        return await self.post("/credit-notes", body)

    async def issue_credit_note(self, invoice, **overrides):
        return read_json(await self.post_credit_note(invoice, **overrides))["creditNotes"][0]

    async def post_media(self, content, **form_fields):
        return await self.client.post("/media", files={"file": content}, data=form_fields)

    async def upload_image(self):
        """Return the path of a new image."""
        return read_json(await self.post_media(factories.build_image()))["path"]
