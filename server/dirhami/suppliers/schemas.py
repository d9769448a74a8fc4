from dirhami.fields import Name, OptionalEmail, OptionalPhone, OptionalTrn
from dirhami.schemas import InputModel, Record


class SupplierInput(InputModel):
    name: Name
    trn: OptionalTrn = None
    phone: OptionalPhone = None
    email: OptionalEmail = None


class Supplier(Record):
    name: str
    trn: str | None
    phone: str | None
    email: str | None
