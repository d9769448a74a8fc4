"""Base classes of the API's request and response bodies, which are camelCase JSON."""

from uuid import UUID

from pydantic import AliasGenerator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class InputModel(BaseModel):
    """A request body. Unknown and read-only fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class OutputModel(BaseModel):
    """A response body. Every field is always present, so none is optional in OpenAPI."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Record(OutputModel):
    """A synchronised record. Of two versions, the one with the higher change_seq is current."""

    id: UUID
    change_seq: int
