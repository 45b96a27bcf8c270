"""Base model and field types shared by every request and response."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1
BASE64_PATTERN = r"^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"
UUID_PATTERN = r"^[0-9A-Fa-f]{8}(?:-[0-9A-Fa-f]{4}){3}-[0-9A-Fa-f]{12}$"

Base64Text = Annotated[str, Field(pattern=BASE64_PATTERN, min_length=4)]
Base64Of32Bytes = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/]{43}=$")]
KeyVersion = Annotated[int, Field(ge=1, le=100_000)]
# For bulk data: uuid.UUID hashes, compares and formats in Python, and str does so in C.
UuidText = Annotated[str, StringConstraints(pattern=UUID_PATTERN, to_lower=True)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )
