"""The metadata of every table, for migrations and key rotation."""

import dirhami.accounts.models
import dirhami.auth.models
import dirhami.changes.record_tables
import dirhami.media.models
import dirhami.plans.models
import dirhami.writes.models  # noqa: F401 (importing a model registers its table)
from dirhami.database.base import Base

metadata = Base.metadata
