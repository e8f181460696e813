from datetime import date
from uuid import UUID

from night_patrol.core.schemas import ApiModel


class Completion(ApiModel):
    scanned_count: int
    total_count: int


class SummaryResponse(ApiModel):
    site_id: UUID
    night: date
    completion: Completion
