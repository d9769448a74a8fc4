"""The column type of everything that is encrypted at rest."""

from typing import Any
from weakref import WeakKeyDictionary

from pydantic import TypeAdapter
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from dirhami.encryption import Keyring

# A column type sees only the dialect, of which each engine has its own instance.
_keyrings: WeakKeyDictionary[Dialect, Keyring] = WeakKeyDictionary()


def register_keyring(dialect: Dialect, keyring: Keyring) -> None:
    _keyrings[dialect] = keyring


class Encrypted(TypeDecorator[object]):
    """A value of value_type, stored as encrypted JSON. It cannot be compared or sorted in SQL.

    Changes made inside a value are not tracked: assign a new value.
    """

    impl = LargeBinary
    cache_ok = True

    def __init__(self, value_type: type[Any] = str) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return _keyrings[dialect].encrypt(self._adapter.dump_json(value))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        if value is None:
            return None
        return self._adapter.validate_json(_keyrings[dialect].decrypt(value))
