"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import os
from pathlib import Path

import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.factories import create_token
from tests.support.payloads import build_signup, create_wrapped_key

CONFIG = schemathesis.Config.from_dict(
    {"generation": {"mode": "all", "deterministic": True}, "phases": {"coverage": {"enabled": False}}}
)
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json", config=CONFIG)

# Generated values almost never have the exact size of a key, so without these no request would get past validation.
VALID_KEY_FIELDS = {
    **{name: value for name, value in build_signup().items() if name not in ("username", "kdfVersion")},
    "salt": build_signup()["kdfSalt"],
    "encVaultKey": build_signup()["encPrivKeyPwd"],
    "encSessionKey": create_wrapped_key(),
    "encGroupKey": create_wrapped_key(),
}


def replace_key_fields(value, field_name=None):
    if isinstance(value, dict):
        return {name: replace_key_fields(item, name) for name, item in value.items()}
    if isinstance(value, list):
        return [replace_key_fields(item) for item in value]
    return VALID_KEY_FIELDS.get(field_name, value) if isinstance(value, str) else value


@SCHEMA.parametrize()
@settings(max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 5)))
def test_response_is_documented_and_not_a_server_error(case, server_url, account):
    case.body = replace_key_fields(case.body)

    response = case.call(base_url=server_url, headers={"Authorization": f"Bearer {create_token(account)}"}, timeout=60)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
