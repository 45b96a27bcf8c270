from datetime import datetime

from quadrat.schemas import ApiModel

MAX_PHOTO_BYTES = 10 * 1024 * 1024


class PhotoUrlResponse(ApiModel):
    url: str
    expires_at: datetime
