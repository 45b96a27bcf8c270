from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request

from quadrat.auth import accounts, sign_in
from quadrat.auth.rate_limit import enforce_hourly_limit
from quadrat.auth.schemas import (
    AccountResponse,
    AccountUpdateRequest,
    CodeRequest,
    DeviceSessionResponse,
    LoginRequest,
    PasswordRequest,
    SignInResponse,
    VerifyRequest,
)
from quadrat.context import ContextDep
from quadrat.dependencies import CallerDep, SystemSessionDep
from quadrat.transactions import run_as_system

router = APIRouter(tags=["auth"])


async def limit_client_address(request: Request, context: ContextDep) -> None:
    address = request.client.host if request.client else "unix-socket"
    max_count = context.settings.hourly_sign_in_limit_per_address
    await run_as_system(context, enforce_hourly_limit, f"address:{address}", max_count)


ADDRESS_LIMIT = [Depends(limit_client_address)]


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT, dependencies=ADDRESS_LIMIT)
async def request_code(body: CodeRequest, context: ContextDep) -> None:
    await sign_in.send_code(context, body.email)


@router.post("/auth/verify", dependencies=ADDRESS_LIMIT)
def verify_code(
    body: VerifyRequest, session: SystemSessionDep, context: ContextDep
) -> SignInResponse:
    return sign_in.verify_code(session, context.settings, body)


@router.post("/auth/login", dependencies=ADDRESS_LIMIT)
def verify_password(
    body: LoginRequest, session: SystemSessionDep, context: ContextDep
) -> SignInResponse:
    return sign_in.verify_password(session, context.settings, body)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(caller: CallerDep) -> None:
    accounts.revoke_device_session(caller, caller.device_session_id)


@router.get("/account")
def get_account(caller: CallerDep) -> AccountResponse:
    return accounts.build_account_response(caller.session, caller.get_account())


@router.patch("/account")
def update_account(body: AccountUpdateRequest, caller: CallerDep) -> AccountResponse:
    accounts.set_display_name(caller, body.display_name)
    return get_account(caller)


@router.put("/account/password")
def set_password(body: PasswordRequest, caller: CallerDep) -> AccountResponse:
    accounts.set_password(caller, body.password)
    return get_account(caller)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(caller: CallerDep) -> None:
    accounts.delete_account(caller)


@router.get("/account/sessions")
def list_device_sessions(caller: CallerDep) -> list[DeviceSessionResponse]:
    return accounts.list_device_sessions(caller)


@router.delete("/account/sessions/{sessionId}", status_code=HTTPStatus.NO_CONTENT)
def revoke_device_session(
    session_id: Annotated[UUID, Path(alias="sessionId")], caller: CallerDep
) -> None:
    accounts.revoke_device_session(caller, session_id)
