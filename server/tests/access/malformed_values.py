"""Derives malformed variants of a valid request from the OpenAPI document, for its optional fields too."""

from dataclasses import replace

from tests.support.api import generate_id

MALFORMED_TEXTS = ["a\x00b", "x" * 5000]
MALFORMED_NUMBERS = ["NaN", "-1000000", "1e400", 10**30]
MALFORMED_VALUES_BY_TYPE = {
    "boolean": ["maybe"],
    "date": ["9999-12-31", "0001-01-01", "2027-02-30"],
    "decimal": MALFORMED_NUMBERS,
    "integer": MALFORMED_NUMBERS,
    "uuid": ["not-a-uuid"],
}


class RequestMutator:
    """Its methods yield `(field, value, result)`, where `result` differs from the valid input only in that field."""

    def __init__(self, document):
        self._document = document

    def mutate_request(self, operation_name, request):
        method, path = operation_name.split()
        operation = self._document["paths"][path][method.lower()]
        for parameter in operation.get("parameters", []):
            name, part = parameter["name"], parameter["in"]
            for field, value, result in self._mutate_value(parameter["schema"], None, name, is_filter=part == "query"):
                yield field, value, replace(request, **{part: {**getattr(request, part), name: result}})
        for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
            part = "json" if media_type == "application/json" else "form"
            for field, value, result in self._mutate_value(content["schema"], getattr(request, part) or {}, "body"):
                yield field, value, replace(request, **{part: result})

    def _resolve_schema(self, schema, valid_value):
        if "$ref" in schema:
            return self._document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        if discriminator := schema.get("discriminator"):
            reference = discriminator["mapping"][valid_value[discriminator["propertyName"]]]
            return self._resolve_schema({"$ref": reference}, valid_value)
        return self._resolve_schema(schema["anyOf"][0], valid_value) if "anyOf" in schema else schema

    def _mutate_value(self, schema, valid_value, field, *, is_filter=False):
        schema = self._resolve_schema(schema, valid_value)
        if schema["type"] == "object":
            yield from self._mutate_object(schema, valid_value or {})
        elif schema["type"] == "array":
            first_item, *other_items = valid_value or [None]
            for item_field, value, result in self._mutate_value(schema["items"], first_item, field):
                yield item_field, value, [result, *other_items]
        else:
            value_type = schema.get("format", schema["type"])
            values = MALFORMED_VALUES_BY_TYPE.get(value_type, MALFORMED_TEXTS)
            # A filter that names an unknown record may match nothing instead.
            unknown_ids = [generate_id()] if value_type == "uuid" and not is_filter else []
            yield from ((field, value, value) for value in [*values, *unknown_ids])

    def _mutate_object(self, schema, valid_object):
        for name, property_schema in schema["properties"].items():
            # A create accepts any unused id, and files have their own test.
            if name == "id":
                yield from ((name, value, {**valid_object, name: value}) for value in MALFORMED_VALUES_BY_TYPE["uuid"])
            elif name != "file":
                for field, value, result in self._mutate_value(property_schema, valid_object.get(name), name):
                    yield field, value, {**valid_object, name: result}
