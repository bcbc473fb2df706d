"""The base class and the shared field types of every request, response and event payload."""

from datetime import UTC, datetime
from typing import Annotated, Any

import pybase64
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from letterlock.crypto.keys import validate_public_key, validate_signing_public_key

# Version byte, HPKE encapsulated key, the encrypted 32-byte key and the GCM tag.
WRAPPED_KEY_SIZE_BYTES = 1 + 32 + 32 + 16
MAX_ADDRESS_LENGTH = 254
ADDRESS_PART_PATTERN = r'[^\x00-\x20\x7f\s@<>(),;:"\\\[\]]+'


class Schema(BaseModel):
    """snake_case in Python, camelCase on the wire. `model_validate` also accepts a database row."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class ErrorBody(Schema):
    code: str
    message: str
    details: dict[str, Any]


def limit_size(max_bytes: int, min_bytes: int = 1) -> AfterValidator:
    """Bound the decoded size of a `Binary` field: `Annotated[Binary, limit_size(1024)]`."""

    def validate_size(value: bytes) -> bytes:
        if not min_bytes <= len(value) <= max_bytes:
            raise ValueError(f"decoded size must be {min_bytes} to {max_bytes} bytes, got {len(value)}")
        return value

    return AfterValidator(validate_size)


def _decode_base64(value: object) -> object:
    return pybase64.b64decode(value, validate=True) if isinstance(value, str) else value


def _encode_base64(value: bytes) -> str:
    return pybase64.b64encode_as_string(value)


Binary = Annotated[
    bytes,
    BeforeValidator(_decode_base64),
    PlainSerializer(_encode_base64, when_used="json"),
    WithJsonSchema({"type": "string", "format": "byte"}),
]
Secret = Annotated[Binary, limit_size(32, min_bytes=32)]
Salt = Annotated[Binary, limit_size(16, min_bytes=16)]
WrappedKey = Annotated[Binary, limit_size(WRAPPED_KEY_SIZE_BYTES, min_bytes=WRAPPED_KEY_SIZE_BYTES)]

# For requests only: the validation costs a curve operation, so responses declare stored keys as `Binary`.
PublicKey = Annotated[Binary, AfterValidator(validate_public_key)]
SigningPublicKey = Annotated[Binary, AfterValidator(validate_signing_public_key)]

Timestamp = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))]

# PostgreSQL cannot store NUL in a text column.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Address = Annotated[
    str,
    StringConstraints(
        to_lower=True, max_length=MAX_ADDRESS_LENGTH, pattern=f"^{ADDRESS_PART_PATTERN}@{ADDRESS_PART_PATTERN}$"
    ),
]
