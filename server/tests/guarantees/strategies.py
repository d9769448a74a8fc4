"""Hypothesis strategies for requests, built from the OpenAPI schemas."""

import json
from datetime import date, datetime, timedelta, timezone

from hypothesis import strategies as st

from tests.guarantees.operations import replace_value, resolve_schema
from tests.support.factories import TODAY, build_image

MAX_ITEM_COUNT = 3
EDGE_TEXTS = [
    *("", " ", "\0", "\ud800", "\r\n", "\u202e", "٠١٢", "²", "İ", "%", "' OR 1=1 --", "../.."),
    *("{0}", "<b>", "=1+1", "NaN", "1e999999", "0.001", "1000000", "a" * 5000, "9" * 5000),
    *("0001-01-01", "9999-12-31", "2000-01-01", "2099-12-31", "2027-02-29", TODAY),
]
EDGE_INTEGERS = [-(2**63), -1, 0, 1, 2**31, 10**11, 2**53, 2**63, 10**40]

TEXTS = st.sampled_from(EDGE_TEXTS) | st.text(st.characters(), max_size=30)
SCALARS = (
    TEXTS | st.sampled_from(EDGE_INTEGERS) | st.integers() | st.floats() | st.booleans() | st.none()
)
JSON_VALUES = st.recursive(
    SCALARS,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(TEXTS, values, max_size=3),
    max_leaves=6,
)
DATES = st.dates(date(2000, 1, 1), date(2099, 12, 31)) | st.dates(
    date(2026, 6, 1), date(2027, 3, 31)
)
INSTANTS = st.builds(
    lambda instant, hours: instant.replace(tzinfo=timezone(timedelta(hours=hours))),
    st.sampled_from([datetime.min, datetime.max]) | st.datetimes(),  # noqa: DTZ901 (zoned above)
    st.integers(-23, 23),
)
PAGE_CURSORS = st.tuples(st.dates(), INSTANTS, st.uuids()).map(
    lambda sort_key: json.dumps(sort_key, default=str)
)
IMAGES = [build_image("JPEG"), build_image("PNG", "RGBA"), build_image("WEBP")]
DAMAGED_IMAGES = st.builds(
    lambda image, offset, patch: image[:offset] + patch + image[offset + len(patch) :],
    st.sampled_from(IMAGES),
    st.integers(0, 200),
    st.binary(max_size=4),
)
# Strings whose format the schemas do not state, by field name.
FORMATTED_STRINGS = {
    "quantity": st.decimals("0.001", 1_000_000, places=3).map(str),
    "email": st.emails(),
    "trn": st.from_regex(r"[0-9٠-٩]{15}", fullmatch=True),
    "iban": st.just("AE070331234567890123456"),
    "cursor": PAGE_CURSORS,
    "file": DAMAGED_IMAGES,
}


def build_valid_values(schema, known_ids, name=None):
    """Return a strategy for values that match schema. An id is new or one of known_ids."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        return st.one_of(build_valid_values(each, known_ids, name) for each in schema["anyOf"])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema["type"]:
        case "object":
            return build_objects(schema, known_ids)
        case "array":
            items = build_valid_values(schema["items"], known_ids)
            return st.lists(items, min_size=schema.get("minItems", 0), max_size=MAX_ITEM_COUNT)
        case "string":
            return build_strings(schema, known_ids, name)
        case "integer":
            bounds = [int(schema.get("minimum", -(2**70))), int(schema.get("maximum", 2**70))]
            return st.integers(*bounds) | st.sampled_from(bounds)
        case "boolean":
            return st.booleans()
        case "null":
            return st.none()
    raise ValueError(f"type={schema['type']} has no strategy")


def build_objects(schema, known_ids):
    fields = {
        name: build_valid_values(field_schema, known_ids, name)
        for name, field_schema in schema["properties"].items()
    }
    required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
    return st.fixed_dictionaries(required_fields, optional=fields)


def build_strings(schema, known_ids, name):
    if name in FORMATTED_STRINGS:
        return FORMATTED_STRINGS[name]
    if schema.get("format") == "uuid":
        return st.sampled_from(known_ids) | st.uuids().map(str)
    if schema.get("format") == "date":
        return DATES.map(str)
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    return st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))


def draw_request(data, operation, sample_request, known_ids):
    """Return a valid, near-valid or arbitrary request."""
    kind = data.draw(st.sampled_from(["near-valid", "valid", "arbitrary"]))
    if kind == "valid":
        return data.draw(build_valid_values(operation.request_schema, known_ids))
    if kind == "near-valid":
        # The sample passes the business rules, so with one changed field it gets past validation.
        location, schema = data.draw(st.sampled_from(operation.list_fields()))
        value = data.draw(build_valid_values(schema, known_ids, location[-1]) | JSON_VALUES)
        return replace_value(sample_request, location, value)
    request = {
        part: {name: data.draw(JSON_VALUES) for name in fields}
        for part, fields in sample_request.items()
    }
    if "body" in request and data.draw(st.booleans()):
        request["body"] = data.draw(JSON_VALUES)
    return request
