"""The operations of server/openapi.json, and requests to them."""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote

from tests.support.factories import create_id

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]]


def list_schema_fields(schema, location=()):
    """Yield the location and schema of each scalar. An array contributes its index 0."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        for option in schema["anyOf"]:
            yield from list_schema_fields(option, location)
    elif schema["type"] == "object":
        for name, field_schema in schema["properties"].items():
            yield from list_schema_fields(field_schema, (*location, name))
    elif schema["type"] == "array":
        yield from list_schema_fields(schema["items"], (*location, 0))
    elif schema["type"] != "null":
        yield location, schema


def get_value(value, location):
    for key in location:
        value = value[key]
    return value


def replace_value(value, location, replacement):
    """Return a copy of value with replacement at location."""
    if not location:
        return replacement
    key, *remaining_keys = location
    result = value.copy()
    result[key] = replace_value(value[key], remaining_keys, replacement)
    return result


@dataclass(frozen=True)
class Operation:
    """A request is a dictionary with any of the keys path, query, body and form."""

    id: str
    method: str
    path: str
    needs_token: bool
    request_schema: dict

    def list_fields(self):
        return list(list_schema_fields(self.request_schema))

    async def send(self, client, request, headers=None):
        path_values = {
            # httpx would resolve a segment of dots instead of sending it.
            name: encode_parameter(value).replace(".", "%2E")
            for name, value in request.get("path", {}).items()
        }
        query = "&".join(
            f"{name}={encode_parameter(value)}"
            for name, value in request.get("query", {}).items()
            if value is not None
        )
        headers = {"Idempotency-Key": create_id(), **(headers or {})}
        options = {}
        if "body" in request:
            # Unlike httpx, json.dumps can encode NaN and lone surrogates.
            options["content"] = json.dumps(request["body"])
            headers["Content-Type"] = "application/json"
        if "form" in request:
            options["files"] = {
                name: value if isinstance(value, bytes) else (None, encode_text(value))
                for name, value in request["form"].items()
            }
        url = f"{self.path.format(**path_values)}?{query}"
        return await client.request(self.method, url, headers=headers, **options)


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_parameter(value):
    return quote(encode_text(value), safe="")


def build_object_schema(properties, required_names):
    return {"type": "object", "properties": properties, "required": list(required_names)}


def build_request_schema(definition):
    parts = {}
    for part in ("path", "query"):
        parameters = [each for each in definition.get("parameters", []) if each["in"] == part]
        if parameters:
            parts[part] = build_object_schema(
                {each["name"]: each["schema"] for each in parameters},
                (each["name"] for each in parameters if each["required"]),
            )
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        parts["body" if media_type == "application/json" else "form"] = content["schema"]
    return build_object_schema(parts, parts)


OPERATIONS = {
    definition["operationId"]: Operation(
        id=definition["operationId"],
        method=method.upper(),
        path=path,
        needs_token="security" in definition,
        request_schema=build_request_schema(definition),
    )
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
}
