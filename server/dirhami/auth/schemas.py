from datetime import datetime
from typing import Literal

from dirhami.accounts.schemas import Account
from dirhami.fields import Email, SignInCode
from dirhami.schemas import InputModel, OutputModel

Language = Literal["en", "ar"]


class CodeRequestInput(InputModel):
    email: Email
    language: Language = "en"


class CodeVerificationInput(InputModel):
    email: Email
    code: SignInCode


class SignInResult(OutputModel):
    """With a restoreDeadline, the account is pending deletion: token can only restore it."""

    token: str
    account: Account
    restore_deadline: datetime | None
