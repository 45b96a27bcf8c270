"""Base model and field types shared by every request and response."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1
BASE64_PATTERN = r"^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"

Base64Text = Annotated[str, Field(pattern=BASE64_PATTERN, min_length=4)]
Base64Of32Bytes = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/]{43}=$")]
KeyVersion = Annotated[int, Field(ge=1, le=100_000)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )
