"""Sign-in by one-time code or password. No result reveals whether an email has an account."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from quadrat.auth.accounts import PASSWORD_CONTEXT, build_account_response
from quadrat.auth.models import Account, AccountPassword, DeviceSession, SignInCode
from quadrat.auth.rate_limit import enforce_hourly_limit
from quadrat.auth.schemas import LoginRequest, SignInResponse, VerifyRequest
from quadrat.auth.tokens import TokenClaims, encode_token
from quadrat.clock import get_utc_now
from quadrat.context import AppContext
from quadrat.errors import ApiError, ErrorCode
from quadrat.settings import Settings
from quadrat.transactions import run_as_system

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPT_COUNT = 5


async def send_code(context: AppContext, email: str) -> None:
    code = await run_as_system(context, create_code, context.settings, email)
    await context.mailer.send_mail(
        email,
        "Your Quadrat sign-in code",
        f"Your sign-in code is {code}\n\n"
        "It works once, for 10 minutes. If you did not ask for it, you can ignore this email.",
    )


def create_code(session: Session, settings: Settings, email: str) -> str:
    enforce_hourly_limit(session, f"code:{email}", settings.hourly_sign_in_limit_per_email)

    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(email, code, settings),
        "attempt_count": 0,
        "expires_at": get_utc_now() + CODE_LIFETIME,
    }
    statement = insert(SignInCode).values(email=email, **values)
    session.exec(statement.on_conflict_do_update(index_elements=["email"], set_=values))
    return code


def verify_code(session: Session, settings: Settings, request: VerifyRequest) -> SignInResponse:
    invalid_code_error = ApiError(ErrorCode.INVALID_CODE, "code is incorrect or expired")
    stored_code = session.get(SignInCode, request.email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_utc_now()
        or stored_code.attempt_count >= MAX_CODE_ATTEMPT_COUNT
    ):
        raise invalid_code_error

    code_hash = hash_code(request.email, request.code, settings)
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        session.commit()
        raise invalid_code_error

    session.delete(stored_code)
    account = find_account(session, request.email) or Account(email=request.email)
    session.add(account)
    session.flush()
    return start_device_session(session, settings, account, request.device_name)


def verify_password(session: Session, settings: Settings, request: LoginRequest) -> SignInResponse:
    max_count = settings.hourly_sign_in_limit_per_email
    enforce_hourly_limit(session, f"password:{request.email}", max_count)
    # The attempt counts even if the request then fails.
    session.commit()

    account = find_account(session, request.email)
    password = session.get(AccountPassword, account.id) if account else None
    # With no hash, passlib verifies a dummy one, so the response time is the same.
    is_valid = PASSWORD_CONTEXT.verify(
        request.password, password.password_hash if password else None
    )
    if account is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")

    return start_device_session(session, settings, account, request.device_name)


def find_account(session: Session, email: str) -> Account | None:
    # FOR KEY SHARE, so that the account cannot be deleted before its new session is inserted.
    query = select(Account).where(Account.email == email).with_for_update(read=True, key_share=True)
    return session.exec(query).one_or_none()


def hash_code(email: str, code: str, settings: Settings) -> str:
    secret = settings.token_secret.get_secret_value().encode()
    return hmac.new(secret, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()


def start_device_session(
    session: Session, settings: Settings, account: Account, device_name: str
) -> SignInResponse:
    device_session = DeviceSession(user_id=account.id, device_name=device_name)
    session.add(device_session)
    token = encode_token(TokenClaims(account.id, device_session.id), settings)
    return SignInResponse(token=token, account=build_account_response(session, account))
