from datetime import datetime

from pydantic import Field

from night_patrol.patrol_alerts.models import PatrolAlertKind
from night_patrol.shifts.alert_schemas import ShiftAlertDetail


class PatrolAlertDetail(ShiftAlertDetail):
    kind: PatrolAlertKind
    started_at: datetime = Field(description="When the condition began")
    raised_at: datetime
    battery: float | None
    round_number: int | None = Field(description="Set for `round_overdue`")
