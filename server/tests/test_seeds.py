from dev.server.seeds.accounts import seed_account, seed_accounts
from tests.support.owner import sign_in


async def test_seeds_are_created_once_and_cover_every_status(isolated_app):
    context = isolated_app.state.context

    await seed_accounts(context.settings, context.services)
    await seed_accounts(context.settings, context.services)

    invoices = (await (await sign_in(isolated_app, "consultant@example.com")).list_changes())[
        "invoices"
    ]
    assert len(invoices) == 44
    assert len({invoice["status"] for invoice in invoices}) == 7


async def test_limit_account_has_used_its_free_invoices(isolated_app):
    await seed_account(isolated_app.state.context, "limit@example.com")

    entitlement = await (await sign_in(isolated_app, "limit@example.com")).get_entitlement()

    assert (entitlement["planId"], entitlement["usage"]["invoices"]) == ("free", 10)
