"""A read-only mapping of four tables as one sequence, so that one cursor pages them all."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import literal_column, select, union_all
from sqlalchemy.orm import Mapped

from night_patrol.core.database import Base
from night_patrol.incidents.models import Incident
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import Shift
from night_patrol.sos.models import SosAlert

TIMELINE = union_all(
    *(
        select(
            literal_column(f"'{kind}'").label("kind"),
            model.id,
            time_column.label("at"),
            model.guard_id,
            model.site_id,
            shift_id_column.label("shift_id"),
        )
        for kind, model, time_column, shift_id_column in (
            ("shift_start", Shift, Shift.started_at, Shift.id),
            ("scan", PatrolScan, PatrolScan.scanned_at, PatrolScan.shift_id),
            ("incident", Incident, Incident.occurred_at, Incident.shift_id),
            ("sos", SosAlert, SosAlert.started_at, SosAlert.shift_id),
        )
    )
).subquery("timeline")


class TimelineRow(Base):
    __table__ = TIMELINE
    __mapper_args__ = {"primary_key": [TIMELINE.c.kind, TIMELINE.c.id]}

    kind: Mapped[str]
    id: Mapped[UUID]
    at: Mapped[datetime]
    guard_id: Mapped[UUID]
    site_id: Mapped[UUID | None]
    shift_id: Mapped[UUID | None]
