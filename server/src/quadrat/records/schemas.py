from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config

from quadrat.schemas import ApiModel, Base64Of32Bytes, Base64Text, KeyVersion, UuidText

MAX_BATCH_WRITE_COUNT = 1_000
MAX_TIMESTAMP_MS = 8_640_000_000_000_000


class Collection(StrEnum):
    PROJECT = auto()
    SAMPLE_FIELD = auto()
    ASSET = auto()
    SAMPLE = auto()
    PHOTO = auto()
    SHAPE = auto()


class WriteOperation(StrEnum):
    SET = auto()
    UPDATE = auto()
    DELETE = auto()


class WriteStatus(StrEnum):
    APPLIED = auto()
    SUPERSEDED = auto()
    DUPLICATE_CODE = auto()
    FORBIDDEN = auto()
    INVALID = auto()


# A batch has 1,000 writes and results, and a dataclass is cheaper than a model to build and read.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class WriteRequest:
    write_id: UuidText
    op: WriteOperation
    collection: Collection
    record_id: UuidText
    asset_id: UuidText | None
    sample_id: UuidText | None
    updated_at: Annotated[int, Field(ge=0, le=MAX_TIMESTAMP_MS)]
    key_version: KeyVersion
    code_hash: Base64Of32Bytes | None
    ciphertext: Annotated[
        Base64Text, Field(description="More than 256 KB makes the write `invalid`.")
    ]


WriteList = Annotated[list[WriteRequest], Field(min_length=1, max_length=MAX_BATCH_WRITE_COUNT)]


class WriteBatchRequest(ApiModel):
    writes: WriteList


@with_config(ApiModel.model_config)
@dataclass(slots=True)
class WriteResult:
    write_id: UuidText
    status: WriteStatus
    is_asset_deleted: Annotated[
        bool, Field(description="True for a live sample stored on a deleted asset.")
    ]


class WriteBatchResponse(ApiModel):
    results: list[WriteResult]
    cursor_before: int = Field(description="The project's change counter before this batch.")
    cursor_after: int
    access_version: UUID
    server_epoch: UUID


class Envelope(ApiModel):
    id: UUID
    collection: Collection
    asset_id: UUID | None
    sample_id: UUID | None
    created_by: UUID
    updated_by: UUID
    updated_at: int
    deleted: bool
    key_version: int
    has_code_hash: bool
    write_id: UUID
    ciphertext: str


class ChangesResponse(ApiModel):
    records: list[Envelope]
    cursor: int = Field(description="The next `since`; the project's counter on the last page.")
    latest_cursor: int = Field(description="The project's counter, for showing progress.")
    has_more: bool
    access_version: UUID
    server_epoch: UUID


class RevisionResponse(ApiModel):
    record: Envelope
    received_at: datetime
    is_superseded: bool = Field(description="True for a write that lost and was never current.")
