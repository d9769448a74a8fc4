from fastapi import APIRouter

from dirhami.accounts.deletion import get_restore_deadline, is_purge_due, purge_account_if_due
from dirhami.accounts.schemas import Account
from dirhami.accounts.service import get_or_create_user
from dirhami.auth import codes, rate_limits, sessions
from dirhami.auth.code_email import send_code_email
from dirhami.auth.schemas import CodeRequestInput, CodeVerificationInput, SignInResult
from dirhami.errors import UnavailableError
from dirhami.web.dependencies import ClientAddress, Context, RestrictedSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", operation_id="auth.requestCode", status_code=204)
async def request_code(body: CodeRequestInput, context: Context, client: ClientAddress) -> None:
    """Emails a six-digit code. The response is the same for known and unknown addresses."""
    async with context.database.begin() as session:
        await rate_limits.count_code_request(session, context, body.email, client)
    code = context.services.code_generator.generate_code(body.email)
    # The email goes first, so that a failed one neither replaces a delivered code nor adds guesses.
    try:
        await send_code_email(context.services.mail_sender, body.email, code, body.language)
    except UnavailableError:
        async with context.database.begin() as session:
            await rate_limits.uncount_code_request(session, context, body.email)
        raise
    async with context.database.begin() as session:
        await codes.store_code(session, context, body.email, code)


@router.post("/verify", operation_id="auth.verifyCode")
async def verify_code(
    body: CodeVerificationInput, context: Context, client: ClientAddress
) -> SignInResult:
    """Exchanges a code for a session token, and creates the account on first use."""
    # Each count commits before the check that may fail, so that a failed guess is counted.
    async with context.database.begin() as session:
        await rate_limits.count_verification(session, context, client)
    async with context.database.begin() as session:
        await codes.count_attempt(session, context, body.email)
    async with context.database.begin() as session:
        await codes.consume_code(session, context, body.email, body.code)
        user = await get_or_create_user(session, context, body.email)
        if is_purge_due(user, context.get_now()):
            # The purge job has not run yet, and the address must start with an empty account.
            await purge_account_if_due(session, context, user.id)
            user = await get_or_create_user(session, context, body.email)
        token = sessions.create_session(session, context, user.id)
    return SignInResult(
        token=token,
        account=Account.model_validate(user),
        restore_deadline=get_restore_deadline(user),
    )


@router.post("/sign-out", operation_id="auth.signOut", status_code=204)
async def sign_out(context: Context, current_session: RestrictedSession) -> None:
    async with context.database.begin() as session:
        await sessions.revoke_session(session, current_session)
