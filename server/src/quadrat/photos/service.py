"""Encrypted image files. Access to a file is access to its photo record."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

import anyio

from quadrat.auth.caller import Caller
from quadrat.auth.tokens import TokenClaims
from quadrat.clock import get_utc_now
from quadrat.context import AppContext
from quadrat.errors import ApiError, ErrorCode
from quadrat.members.access import WRITER_ROLES, require_membership
from quadrat.photos.media_store import MediaStore
from quadrat.photos.schemas import PhotoUrlResponse
from quadrat.records.models import Record
from quadrat.records.schemas import Collection
from quadrat.transactions import run_as_user

URL_LIFETIME = timedelta(hours=1)
UPLOAD_QUEUE_TIMEOUT_S = 30


async def store_photo(
    context: AppContext, claims: TokenClaims, photo_id: UUID, content: BinaryIO
) -> None:
    key = await run_as_user(context, claims, authorize_upload, photo_id)

    # The timeout ends the wait for a thread. It does not interrupt an upload that has started.
    try:
        with anyio.fail_after(UPLOAD_QUEUE_TIMEOUT_S):
            await anyio.to_thread.run_sync(
                context.media_store.put_object, key, content, limiter=context.upload_limiter
            )
    except TimeoutError as error:
        message = f"upload did not start within {UPLOAD_QUEUE_TIMEOUT_S} s"
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, message) from error


def authorize_upload(caller: Caller, photo_id: UUID) -> str:
    """Return the object key of the photo."""
    photo = get_photo(caller, photo_id)
    require_membership(caller, photo.project_id, WRITER_ROLES)
    if photo.created_by != caller.user_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"photo {photo_id} was created by another user")
    return build_object_key(photo)


def create_photo_url(caller: Caller, media_store: MediaStore, photo_id: UUID) -> PhotoUrlResponse:
    url = media_store.create_signed_url(build_object_key(get_photo(caller, photo_id)), URL_LIFETIME)
    return PhotoUrlResponse(url=url, expires_at=get_utc_now() + URL_LIFETIME)


def get_photo(caller: Caller, photo_id: UUID) -> Record:
    record = caller.session.get(Record, photo_id)
    if record is None or record.collection != Collection.PHOTO:
        raise ApiError(ErrorCode.NOT_FOUND, f"photo {photo_id} does not exist")
    return record


def build_project_prefix(project_id: UUID) -> str:
    return f"{project_id}/"


def build_object_key(photo: Record) -> str:
    return f"{build_project_prefix(photo.project_id)}{photo.id}"
