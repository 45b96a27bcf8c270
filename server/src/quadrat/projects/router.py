from http import HTTPStatus

from fastapi import APIRouter

from quadrat.dependencies import CallerDep, ProjectId
from quadrat.projects import service
from quadrat.projects.schemas import ProjectCreateRequest, ProjectsResponse

router = APIRouter(tags=["projects"])


@router.get("/projects")
def list_projects(caller: CallerDep) -> ProjectsResponse:
    return service.list_projects(caller)


@router.post("/projects", status_code=HTTPStatus.NO_CONTENT)
def create_project(body: ProjectCreateRequest, caller: CallerDep) -> None:
    service.create_project(caller, body)


@router.delete("/projects/{projectId}", status_code=HTTPStatus.NO_CONTENT)
def delete_project(project_id: ProjectId, caller: CallerDep) -> None:
    service.delete_project(caller, project_id)
