from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, UploadFile

from quadrat.context import ContextDep
from quadrat.dependencies import CallerDep, ClaimsDep
from quadrat.errors import ApiError, ErrorCode
from quadrat.photos import service
from quadrat.photos.schemas import MAX_PHOTO_BYTES, PhotoUrlResponse

router = APIRouter(tags=["photos"])


@router.post("/photos", status_code=HTTPStatus.NO_CONTENT)
async def upload_photo(
    photo_id: Annotated[UUID, Form(alias="photoId")],
    file: UploadFile,
    claims: ClaimsDep,
    context: ContextDep,
) -> None:
    """Store the encrypted image of a photo record that the caller has already pushed."""
    if file.size and file.size > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes")
    await service.store_photo(context, claims, photo_id, file.file)


@router.get("/photos/{photoId}/url")
def get_photo_url(
    photo_id: Annotated[UUID, Path(alias="photoId")], caller: CallerDep, context: ContextDep
) -> PhotoUrlResponse:
    """Return a URL that is valid for 1 hour. It answers 404 until the image is uploaded."""
    return service.create_photo_url(caller, context.media_store, photo_id)
