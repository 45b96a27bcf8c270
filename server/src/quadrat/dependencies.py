"""Request-scoped dependencies. `scope="function"` commits before the response is sent."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from quadrat.auth.caller import Caller, authenticate_caller
from quadrat.auth.tokens import TokenClaims, decode_token
from quadrat.context import ContextDep
from quadrat.database import begin_system_transaction

CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_claims(context: ContextDep, credentials: CredentialsDep) -> TokenClaims:
    return decode_token(credentials.credentials if credentials else "", context.settings)


async def reserve_connection(context: ContextDep) -> AsyncIterator[None]:
    async with context.connection_slots:
        yield


ClaimsDep = Annotated[TokenClaims, Depends(get_claims)]
ConnectionSlotDep = Annotated[None, Depends(reserve_connection, scope="function")]


def get_caller(
    context: ContextDep, claims: ClaimsDep, _slot: ConnectionSlotDep
) -> Iterator[Caller]:
    with authenticate_caller(context.engine, claims) as caller:
        yield caller


def get_system_session(context: ContextDep, _slot: ConnectionSlotDep) -> Iterator[Session]:
    with begin_system_transaction(context.engine) as session:
        yield session


CallerDep = Annotated[Caller, Depends(get_caller, scope="function")]
SystemSessionDep = Annotated[Session, Depends(get_system_session, scope="function")]
ProjectId = Annotated[UUID, Path(alias="projectId")]
