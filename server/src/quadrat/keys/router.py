from http import HTTPStatus

from fastapi import APIRouter

from quadrat.auth.accounts import build_account_response
from quadrat.auth.schemas import AccountResponse
from quadrat.dependencies import CallerDep, ProjectId
from quadrat.keys import account_keys, project_keys
from quadrat.keys.schemas import AccountKeyRequest, ProjectKeysRequest, ProjectKeysResponse
from quadrat.members.approval_mail import ApprovalNotifierDep

router = APIRouter(tags=["keys"])


@router.post("/account/keys")
def set_account_key(
    body: AccountKeyRequest, caller: CallerDep, notifier: ApprovalNotifierDep
) -> AccountResponse:
    account_keys.set_account_key(caller, body, notifier)
    return build_account_response(caller.session, caller.get_account())


@router.get("/projects/{projectId}/keys")
def get_project_keys(project_id: ProjectId, caller: CallerDep) -> ProjectKeysResponse:
    return project_keys.get_project_keys(caller, project_id)


@router.put("/projects/{projectId}/keys", status_code=HTTPStatus.NO_CONTENT)
def update_project_keys(project_id: ProjectId, body: ProjectKeysRequest, caller: CallerDep) -> None:
    project_keys.update_project_keys(caller, project_id, body)
