from datetime import datetime

from dirhami.fields import Name, OptionalAddress, OptionalEmail, OptionalPhone, OptionalTrn
from dirhami.schemas import InputModel, Record


class CustomerInput(InputModel):
    name: Name
    email: OptionalEmail = None
    phone: OptionalPhone = None
    address: OptionalAddress = None
    trn: OptionalTrn = None
    archived: bool = False


class Customer(Record):
    name: str
    email: str | None
    phone: str | None
    address: str | None
    trn: str | None
    archived: bool
    created_at: datetime
