from dev.server.seeds.accounts import seed_accounts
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
