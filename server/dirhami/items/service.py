from uuid import UUID

from dirhami.items.models import ItemRow
from dirhami.items.schemas import ItemInput
from dirhami.writes.write import Write


async def save_item(write: Write, item_id: UUID, body: ItemInput) -> None:
    item = await write.find(ItemRow, item_id) or ItemRow(id=item_id)
    item.assign_fields(body)
    write.save(item)


async def delete_item(write: Write, item_id: UUID) -> None:
    """Invoice lines are unaffected, because they hold their own description and price."""
    await write.delete(ItemRow, item_id)
