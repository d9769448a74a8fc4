from fastapi import APIRouter

from dirhami.accounts.models import UserRow
from dirhami.accounts.schemas import Account
from dirhami.web.dependencies import Context, UserId

router = APIRouter(prefix="/account", tags=["account"])


@router.get("", operation_id="account.get")
async def get_account(context: Context, user_id: UserId) -> Account:
    async with context.database.read() as session:
        return Account.model_validate(await session.get_one(UserRow, user_id))
