import shlex

from tests.support.cli import run_command
from tests.support.owner import read_error, read_json, sign_in


async def refuse_mail(_):
    raise ConnectionRefusedError


async def put_request(owner, plan_id="standard", billing_period="annual"):
    body = {"planId": plan_id, "billingPeriod": billing_period}
    return await owner.put("/plans/upgrade-request", body)


def list_operator_mails(services, owner):
    mails = services.mail_sender.list_mails("operator@example.com")
    return [mail for mail in mails if owner.email in mail.text]


async def test_plans_have_the_published_prices(owner):
    plans = read_json(await owner.get("/plans"))

    assert [(plan["id"], plan["monthlyPriceFils"], plan["annualPriceFils"]) for plan in plans] == [
        ("free", 0, 0),
        ("standard", 2900, 29000),
        ("pro", 5900, 59000),
    ]


async def test_request_is_stored_and_leaves_plan_unchanged(owner):
    entitlement = read_json(await put_request(owner))

    assert (entitlement["planId"], entitlement["effectivePlan"]["id"]) == ("free", "free")
    assert entitlement["upgradeRequest"] == {
        "planId": "standard",
        "billingPeriod": "annual",
        "createdAt": "2027-03-15T08:00:00Z",
    }


async def test_repeated_request_emails_operator_once(owner, services):
    await put_request(owner)
    await put_request(owner)

    [mail] = list_operator_mails(services, owner)
    assert "Requested plan: standard, annual, AED 290.00" in mail.text


async def test_emailed_command_grants_plan_and_closes_request(app, services):
    owner = await sign_in(app, "-o'hara&co@example.com")
    await put_request(owner, "pro")
    [mail] = list_operator_mails(services, owner)
    _, *arguments = shlex.split(mail.text.splitlines()[-1])

    await run_command(app, *arguments)

    entitlement = await owner.get_entitlement()
    assert (entitlement["planId"], entitlement["upgradeRequest"]) == ("pro", None)


async def test_new_request_replaces_pending_one(owner):
    await put_request(owner, "standard")

    entitlement = read_json(await put_request(owner, "pro"))

    assert entitlement["upgradeRequest"]["planId"] == "pro"


async def test_request_is_not_stored_when_email_fails(owner, services, monkeypatch):
    monkeypatch.setattr(services.mail_sender, "send", refuse_mail)

    response = await put_request(owner)

    assert read_error(response) == (503, "MAIL_UNAVAILABLE")
    assert (await owner.get_entitlement())["upgradeRequest"] is None


async def test_sixth_request_in_an_hour_is_refused(owner):
    responses = [await put_request(owner, plan_id) for plan_id in ("standard", "pro") * 3]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


async def test_production_app_has_no_route_that_sets_plan(owner):
    response = await owner.post("/dev/plan", {"planId": "pro"})

    assert read_error(response) == (404, "NOT_FOUND")
