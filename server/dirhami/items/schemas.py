from dirhami.domain.enums import VatCategory
from dirhami.fields import Fils, Name, OptionalDescription
from dirhami.schemas import InputModel, Record


class ItemInput(InputModel):
    name: Name
    description: OptionalDescription = None
    unit_price_fils: Fils
    vat_category: VatCategory = VatCategory.STANDARD
    prices_include_vat: bool = False


class Item(Record):
    name: str
    description: str | None
    unit_price_fils: int
    vat_category: VatCategory
    prices_include_vat: bool
