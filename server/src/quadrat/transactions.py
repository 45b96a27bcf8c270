"""Short transactions for async code, so it holds no connection while it awaits a slow peer."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from quadrat.auth.caller import Caller, authenticate_caller
from quadrat.auth.tokens import TokenClaims
from quadrat.context import AppContext
from quadrat.database import begin_system_transaction

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def run_as_user(
    context: AppContext,
    claims: TokenClaims,
    operation: Callable[[Caller, *Arguments], Result],
    *arguments: *Arguments,
) -> Result:
    def run_transaction() -> Result:
        with authenticate_caller(context.engine, claims) as caller:
            return operation(caller, *arguments)

    async with context.connection_slots:
        return await run_in_threadpool(run_transaction)


async def run_as_system(
    context: AppContext, operation: Callable[[Session, *Arguments], Result], *arguments: *Arguments
) -> Result:
    def run_transaction() -> Result:
        with begin_system_transaction(context.engine) as session:
            return operation(session, *arguments)

    async with context.connection_slots:
        return await run_in_threadpool(run_transaction)
