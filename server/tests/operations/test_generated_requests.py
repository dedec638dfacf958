"""Requests generated from openapi.json with a fixed seed, with valid and invalid values."""

import json
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from quebao.settings import SERVER_DIRECTORY
from tests.accounts.users import SignedInUser, get_utc_date
from tests.admin.records import STORY_ID

EXAMPLE_COUNT = 40
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = [(method, path) for path, item in DOCUMENT["paths"].items() for method in item]
# Without stored ids and a current date, most requests would end at the first check.
KNOWN_BODY_VALUES = {"idiomId": "未雨綢繆", "storyId": STORY_ID, "date": str(get_utc_date())}
KNOWN_PARAMETERS = {"id": "未雨綢繆", "date": str(get_utc_date())}
FORMATS = {"uuid": st.uuids().map(str)}
EDGE_VALUES = st.sampled_from(["\0", "\ud800", " ", "%", "𠟃" * 2000, -1, 2**31, 2**63, 10**30])
SCALARS = EDGE_VALUES | st.none() | st.booleans() | st.integers() | st.floats() | st.text()


def build_value_strategy(schema):
    return from_schema(schema | {"components": DOCUMENT["components"]}, custom_formats=FORMATS)


def build_parameters_strategy(operation):
    required, optional = {}, {}
    for parameter in operation.get("parameters", []):
        strategy = build_value_strategy(parameter["schema"])
        if parameter["name"] in KNOWN_PARAMETERS:
            strategy |= st.just(KNOWN_PARAMETERS[parameter["name"]])
        strategies = required if parameter["required"] else optional
        strategies[parameter["name"]] = strategy
    return st.fixed_dictionaries(required, optional=optional)


def build_body_strategy(operation):
    bodies = build_value_strategy(operation["requestBody"]["content"]["application/json"]["schema"])
    return bodies | bodies.map(lambda body: body | KNOWN_BODY_VALUES)


@st.composite
def replace_one_value(draw, value):
    if isinstance(value, dict) and value:
        key = draw(st.sampled_from(sorted(value)))
        return value | {key: draw(replace_one_value(value[key]))}
    if isinstance(value, list) and value:
        return [draw(replace_one_value(value[0])), *value[1:]]
    return draw(SCALARS | st.lists(SCALARS, max_size=2))


def build_url(path, parameters):
    encoded = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in parameters.items()
    }
    query = "&".join(f"{name}={encoded[name]}" for name in encoded if parameters[name] is not None)
    return f"{path.format_map(encoded)}?{query}"


def build_request_strategy(method, path):
    """Return a strategy for keyword arguments of `client.request`."""
    operation = DOCUMENT["paths"][path][method]
    if "requestBody" in operation:
        bodies = build_body_strategy(operation)
        bodies |= bodies.flatmap(replace_one_value)
        return bodies.map(lambda body: {"url": path, "content": json.dumps(body)})
    parameters = build_parameters_strategy(operation)
    if "parameters" in operation:
        parameters |= parameters.filter(bool).flatmap(replace_one_value)
    return parameters.map(lambda values: {"url": build_url(path, values)})


@pytest.mark.usefixtures("story")
@pytest.mark.parametrize("is_signed_in", [True, False], ids=["signed in", "guest"])
@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_request_gets_no_server_error(client, method, path, is_signed_in):
    client.headers["Content-Type"] = "application/json"
    if is_signed_in:
        client.headers["Authorization"] = f"Bearer {SignedInUser(client).token}"

    @seed(int(is_signed_in))
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(build_request_strategy(method, path))
    def check_request(arguments):
        assert client.request(method, **arguments).status_code < 500

    check_request()
