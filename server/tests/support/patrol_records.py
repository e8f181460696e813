"""Inserts a guard's records at given times. A time is a datetime, or ISO text (UTC by default)."""

from datetime import UTC, datetime

from night_patrol.emergency_responses.models import EmergencyResponse, ResponsePreset
from night_patrol.incidents.models import Incident, IncidentCategory, IncidentSeverity
from night_patrol.pings.models import LocationPing
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import ShiftStatus
from night_patrol.sos.models import SosAlert


def parse_time(value):
    parsed_time = datetime.fromisoformat(value) if isinstance(value, str) else value
    return parsed_time if parsed_time.tzinfo else parsed_time.replace(tzinfo=UTC)


async def create_ended_shift(factory, guard, site, started_at, ended_at, **columns):
    defaults = {
        "started_at": parse_time(started_at),
        "ended_at": parse_time(ended_at),
        "end_received_at": parse_time(ended_at),
        "status": ShiftStatus.ENDED,
    }
    return await factory.create_shift(guard, site, **defaults | columns)


async def insert_shift_record(factory, model, shift, columns):
    defaults = {"guard_id": shift.guard_id, "shift_id": shift.id, "received_at": factory.now}
    return await factory.insert_record(model(**defaults | columns))


async def create_scan(factory, shift, checkpoint, scanned_at, **columns):
    defaults = {
        "site_id": shift.site_id,
        "checkpoint_id": checkpoint.id,
        "scanned_at": parse_time(scanned_at),
        "lat": 51.5,
        "lng": 0.02,
    }
    return await insert_shift_record(factory, PatrolScan, shift, defaults | columns)


async def create_ping(factory, shift, at, lat, **columns):
    defaults = {"at": parse_time(at), "lat": lat, "lng": 0.02, "accuracy_m": 8}
    return await insert_shift_record(factory, LocationPing, shift, defaults | columns)


async def create_incident(factory, shift, occurred_at, **columns):
    defaults = {
        "site_id": shift.site_id,
        "category": IncidentCategory.DAMAGE,
        "severity": IncidentSeverity.LOW,
        "title": "Broken lock",
        "description": "",
        "occurred_at": parse_time(occurred_at),
        "updated_at": factory.now,
    }
    return await insert_shift_record(factory, Incident, shift, defaults | columns)


async def create_sos_alert(factory, shift, started_at, **columns):
    defaults = {"site_id": shift.site_id, "started_at": parse_time(started_at)}
    return await insert_shift_record(factory, SosAlert, shift, defaults | columns)


async def create_emergency_response(factory, shift, sent_at, **columns):
    defaults = {
        "site_id": shift.site_id,
        "preset": ResponsePreset.INTRUDER,
        "sent_at": parse_time(sent_at),
    }
    return await insert_shift_record(factory, EmergencyResponse, shift, defaults | columns)
