from fastapi import APIRouter

from dirhami.accounts import deletion
from dirhami.accounts.models import UserRow
from dirhami.accounts.schemas import Account
from dirhami.web.dependencies import Context, RestrictedSession, UserId

router = APIRouter(prefix="/account", tags=["account"])


@router.get("", operation_id="account.get")
async def get_account(context: Context, user_id: UserId) -> Account:
    async with context.database.read() as session:
        return Account.model_validate(await session.get_one(UserRow, user_id))


@router.delete("", operation_id="account.delete", status_code=204)
async def delete_account(context: Context, user_id: UserId) -> None:
    """Revokes every session. The account's rows and files are purged within 30 days."""
    async with context.database.begin() as session:
        await deletion.request_deletion(session, user_id, context.get_now())


@router.post("/restore", operation_id="account.restore")
async def restore_account(context: Context, current_session: RestrictedSession) -> Account:
    """Cancels a pending deletion, which gives this session full access."""
    async with context.database.begin() as session:
        user = await deletion.restore_account(session, current_session, context.get_now())
    return Account.model_validate(user)
