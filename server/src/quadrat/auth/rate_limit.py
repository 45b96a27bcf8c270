from sqlmodel import Session, func, select

from quadrat.errors import ApiError, ErrorCode


def enforce_hourly_limit(session: Session, key: str, max_count: int) -> None:
    request_count = session.exec(select(func.increment_rate_limit(key))).one()
    if request_count > max_count:
        raise ApiError(ErrorCode.RATE_LIMITED, f"limit of {max_count} requests per hour exceeded")
