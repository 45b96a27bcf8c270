from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from quadrat.dependencies import CallerDep, ProjectId
from quadrat.records import pull, push
from quadrat.records.schemas import (
    ChangesResponse,
    RevisionResponse,
    WriteBatchRequest,
    WriteBatchResponse,
)
from quadrat.schemas import MAX_SAFE_INTEGER

router = APIRouter(tags=["records"])


@router.post("/projects/{projectId}/writes")
def push_writes(
    project_id: ProjectId, body: WriteBatchRequest, caller: CallerDep
) -> WriteBatchResponse:
    """Apply the writes in order, in one transaction. A repeated `writeId` changes nothing."""
    return push.push_writes(caller, project_id, body.writes)


@router.get("/projects/{projectId}/changes", response_model=ChangesResponse)
def pull_changes(
    project_id: ProjectId,
    caller: CallerDep,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
    limit: Annotated[int, Query(ge=1, le=pull.MAX_PAGE_RECORD_COUNT)] = pull.MAX_PAGE_RECORD_COUNT,
) -> Response:
    """Return the current version of each visible record that changed after `since`."""
    changes_json = pull.read_changes_json(caller, project_id, since, limit)
    return Response(changes_json, media_type="application/json")


@router.get("/projects/{projectId}/records/{recordId}/revisions")
def list_revisions(
    project_id: ProjectId, record_id: Annotated[UUID, Path(alias="recordId")], caller: CallerDep
) -> list[RevisionResponse]:
    """Return the current version, then up to 200 earlier ones, newest first."""
    return pull.list_revisions(caller, project_id, record_id)
