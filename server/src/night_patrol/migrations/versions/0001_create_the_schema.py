"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("round_interval_minutes", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("phone", sa.String(length=30), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "guard",
                "admin",
                "secretary",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("invited_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lower_case")),
        sa.ForeignKeyConstraint(
            ["invited_by_id"], ["users.id"], name=op.f("fk_users_invited_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_invited_by_id"), "users", ["invited_by_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "checkpoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("instructions", sa.String(length=300), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("secret", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_checkpoints_whole_position")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_checkpoints_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkpoints")),
    )
    op.create_index(op.f("ix_checkpoints_site_id"), "checkpoints", ["site_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "done",
                "rejected",
                name="deletionstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("handled_by", sa.Uuid(), nullable=True),
        sa.Column("rejection_reason", sa.String(length=300), nullable=True),
        sa.ForeignKeyConstraint(
            ["handled_by"], ["users.id"], name=op.f("fk_deletion_requests_handled_by")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_user_id"),
        "deletion_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_deletion_requests_user_id_requested_at"),
        "deletion_requests",
        ["user_id", "requested_at"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "ended",
                "auto_ended",
                name="shiftstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("end_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("round_interval_minutes", sa.Integer(), nullable=True),
        sa.Column("checked_round_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'active') = (ended_at IS NULL)", name=op.f("ck_shifts_end_matches_status")
        ),
        sa.CheckConstraint("ended_at >= started_at", name=op.f("ck_shifts_end_follows_start")),
        sa.ForeignKeyConstraint(["guard_id"], ["users.id"], name=op.f("fk_shifts_guard_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_shifts_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_guard_id"),
        "shifts",
        ["guard_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_shifts_guard_id_started_at"), "shifts", ["guard_id", "started_at"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_site_id"),
        "shifts",
        ["site_id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_shifts_site_id_started_at"), "shifts", ["site_id", "started_at"], unique=False
    )
    op.create_table(
        "site_memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_site_memberships_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_site_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_memberships")),
    )
    op.create_index(
        op.f("ix_site_memberships_site_id_user_id"),
        "site_memberships",
        ["site_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_site_memberships_user_id"), "site_memberships", ["user_id"], unique=False
    )
    op.create_table(
        "talk_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("room_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_talk_channels_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_talk_channels")),
        sa.UniqueConstraint("site_id", name=op.f("uq_talk_channels_site_id")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verification_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "checkpoint_active_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["checkpoint_id"],
            ["checkpoints.id"],
            name=op.f("fk_checkpoint_active_periods_checkpoint_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkpoint_active_periods")),
    )
    op.create_index(
        op.f("ix_checkpoint_active_periods_checkpoint_id"),
        "checkpoint_active_periods",
        ["checkpoint_id"],
        unique=False,
    )
    op.create_table(
        "emergency_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column(
            "preset",
            sa.Enum(
                "intruder",
                "fire",
                "medical",
                "all_clear",
                name="responsepreset",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=140), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ack_by"], ["users.id"], name=op.f("fk_emergency_responses_ack_by")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id"], ["users.id"], name=op.f("fk_emergency_responses_guard_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_emergency_responses_shift_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_emergency_responses_site_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_responses")),
    )
    op.create_index(
        op.f("ix_emergency_responses_shift_id"), "emergency_responses", ["shift_id"], unique=False
    )
    op.create_index(
        op.f("ix_emergency_responses_site_id"),
        "emergency_responses",
        ["site_id"],
        unique=False,
        postgresql_where=sa.text("ack_at IS NULL"),
    )
    op.create_index(
        op.f("ix_emergency_responses_site_id_sent_at"),
        "emergency_responses",
        ["site_id", "sent_at"],
        unique=False,
    )
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "theft",
                "trespass",
                "fire",
                "damage",
                "medical",
                "other",
                name="incidentcategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "severity",
            sa.Enum(
                "low",
                "medium",
                "high",
                name="incidentseverity",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("description", sa.String(length=2000), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("position_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "under_review",
                "closed",
                name="incidentstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["guard_id"], ["users.id"], name=op.f("fk_incidents_guard_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_incidents_shift_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_incidents_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
        sa.UniqueConstraint("number", name=op.f("uq_incidents_number")),
    )
    op.create_index(
        op.f("ix_incidents_guard_id_occurred_at"),
        "incidents",
        ["guard_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_site_id_occurred_at"),
        "incidents",
        ["site_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "location_pings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "seen_at",
            sa.DateTime(timezone=True),
            sa.Computed("LEAST(at, received_at)", persisted=True),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("battery", sa.Double(), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guard_id"], ["users.id"], name=op.f("fk_location_pings_guard_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_location_pings_shift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_pings")),
    )
    op.create_index(
        op.f("ix_location_pings_shift_id_at"), "location_pings", ["shift_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_location_pings_shift_id_seen_at"),
        "location_pings",
        ["shift_id", "seen_at"],
        unique=False,
    )
    op.create_table(
        "patrol_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "low_battery",
                "ping_timeout",
                "round_overdue",
                name="patrolalertkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery", sa.Double(), nullable=True),
        sa.Column("round_number", sa.Integer(), nullable=True),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["ack_by"], ["users.id"], name=op.f("fk_patrol_alerts_ack_by")),
        sa.ForeignKeyConstraint(["guard_id"], ["users.id"], name=op.f("fk_patrol_alerts_guard_id")),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_patrol_alerts_shift_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_patrol_alerts_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrol_alerts")),
    )
    op.create_index(
        op.f("ix_patrol_alerts_shift_id_kind"),
        "patrol_alerts",
        ["shift_id", "kind"],
        unique=True,
        postgresql_where=sa.text("cleared_at IS NULL AND round_number IS NULL"),
    )
    op.create_index(
        op.f("ix_patrol_alerts_shift_id_round_number"),
        "patrol_alerts",
        ["shift_id", "round_number"],
        unique=True,
    )
    op.create_index(
        op.f("ix_patrol_alerts_site_id"),
        "patrol_alerts",
        ["site_id"],
        unique=False,
        postgresql_where=sa.text("cleared_at IS NULL"),
    )
    op.create_table(
        "patrol_scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("flags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkpoint_id"], ["checkpoints.id"], name=op.f("fk_patrol_scans_checkpoint_id")
        ),
        sa.ForeignKeyConstraint(["guard_id"], ["users.id"], name=op.f("fk_patrol_scans_guard_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_patrol_scans_shift_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_patrol_scans_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrol_scans")),
    )
    op.create_index(
        op.f("ix_patrol_scans_guard_id_checkpoint_id_scanned_at"),
        "patrol_scans",
        ["guard_id", "checkpoint_id", "scanned_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_patrol_scans_guard_id_scanned_at_id"),
        "patrol_scans",
        ["guard_id", "scanned_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_patrol_scans_shift_id"), "patrol_scans", ["shift_id"], unique=False)
    op.create_index(
        op.f("ix_patrol_scans_site_id_scanned_at"),
        "patrol_scans",
        ["site_id", "scanned_at"],
        unique=False,
    )
    op.create_table(
        "replaced_checkpoint_secrets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=False),
        sa.Column("secret", sa.Text(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkpoint_id"],
            ["checkpoints.id"],
            name=op.f("fk_replaced_checkpoint_secrets_checkpoint_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_replaced_checkpoint_secrets")),
    )
    op.create_index(
        op.f("ix_replaced_checkpoint_secrets_checkpoint_id"),
        "replaced_checkpoint_secrets",
        ["checkpoint_id"],
        unique=False,
    )
    op.create_table(
        "sos_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("position_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "acknowledged",
                "resolved",
                name="sosstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_admin", sa.Boolean(), nullable=False),
        sa.Column("reminder_pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_sos_alerts_whole_position")
        ),
        sa.ForeignKeyConstraint(["ack_by"], ["users.id"], name=op.f("fk_sos_alerts_ack_by")),
        sa.ForeignKeyConstraint(["guard_id"], ["users.id"], name=op.f("fk_sos_alerts_guard_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_sos_alerts_shift_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_sos_alerts_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sos_alerts")),
    )
    op.create_index(
        op.f("ix_sos_alerts_guard_id_started_at"),
        "sos_alerts",
        ["guard_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sos_alerts_site_id_started_at"),
        "sos_alerts",
        ["site_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sos_alerts_state"),
        "sos_alerts",
        ["state"],
        unique=False,
        postgresql_where=sa.text("state <> 'resolved'"),
    )
    op.create_table(
        "talk_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_speaking", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["talk_channels.id"], name=op.f("fk_talk_connections_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_talk_connections_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_talk_connections")),
    )
    op.create_index(
        op.f("ix_talk_connections_channel_id"), "talk_connections", ["channel_id"], unique=False
    )
    op.create_index(
        "uq_talk_connections_speaker",
        "talk_connections",
        ["channel_id"],
        unique=True,
        postgresql_where=sa.text("is_speaking"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("order_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "audio",
                "video",
                "photo",
                "image_signature",
                name="attachmentkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Double(), nullable=True),
        sa.Column(
            "upload_state",
            sa.Enum(
                "pending",
                "done",
                "failed",
                name="uploadstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(upload_state = 'done') = (file_key IS NOT NULL AND sha256 IS NOT NULL)",
            name=op.f("ck_attachments_stored_when_done"),
        ),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_attachments_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
        sa.UniqueConstraint(
            "incident_id", "order_index", name=op.f("uq_attachments_incident_id_order_index")
        ),
    )
    op.create_table(
        "incident_status_changes",
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "under_review",
                "closed",
                name="incidentstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.String(length=1000), nullable=True),
        sa.CheckConstraint(
            "status <> 'closed' OR note IS NOT NULL", name=op.f("ck_incident_status_changes_note")
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_incident_status_changes_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_incident_status_changes_incident_id")
        ),
        sa.PrimaryKeyConstraint("incident_id", "status", name=op.f("pk_incident_status_changes")),
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("related_user_id", sa.Uuid(), nullable=False),
        sa.Column("sos_alert_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                name="mailstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_outbox_mails_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["related_user_id"], ["users.id"], name=op.f("fk_outbox_mails_related_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["sos_alert_id"], ["sos_alerts.id"], name=op.f("fk_outbox_mails_sos_alert_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_is_urgent_next_attempt_at"),
        "outbox_mails",
        ["is_urgent", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("state = 'queued'"),
    )
    op.create_index(
        op.f("ix_outbox_mails_sos_alert_id"), "outbox_mails", ["sos_alert_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_mails_sos_alert_id"), table_name="outbox_mails")
    op.drop_index(
        op.f("ix_outbox_mails_is_urgent_next_attempt_at"),
        table_name="outbox_mails",
        postgresql_where=sa.text("state = 'queued'"),
    )
    op.drop_table("outbox_mails")
    op.drop_table("incident_status_changes")
    op.drop_table("attachments")
    op.drop_index(
        "uq_talk_connections_speaker",
        table_name="talk_connections",
        postgresql_where=sa.text("is_speaking"),
    )
    op.drop_index(op.f("ix_talk_connections_channel_id"), table_name="talk_connections")
    op.drop_table("talk_connections")
    op.drop_index(
        op.f("ix_sos_alerts_state"),
        table_name="sos_alerts",
        postgresql_where=sa.text("state <> 'resolved'"),
    )
    op.drop_index(op.f("ix_sos_alerts_site_id_started_at"), table_name="sos_alerts")
    op.drop_index(op.f("ix_sos_alerts_guard_id_started_at"), table_name="sos_alerts")
    op.drop_table("sos_alerts")
    op.drop_index(
        op.f("ix_replaced_checkpoint_secrets_checkpoint_id"),
        table_name="replaced_checkpoint_secrets",
    )
    op.drop_table("replaced_checkpoint_secrets")
    op.drop_index(op.f("ix_patrol_scans_site_id_scanned_at"), table_name="patrol_scans")
    op.drop_index(op.f("ix_patrol_scans_shift_id"), table_name="patrol_scans")
    op.drop_index(op.f("ix_patrol_scans_guard_id_scanned_at_id"), table_name="patrol_scans")
    op.drop_index(
        op.f("ix_patrol_scans_guard_id_checkpoint_id_scanned_at"), table_name="patrol_scans"
    )
    op.drop_table("patrol_scans")
    op.drop_index(
        op.f("ix_patrol_alerts_site_id"),
        table_name="patrol_alerts",
        postgresql_where=sa.text("cleared_at IS NULL"),
    )
    op.drop_index(op.f("ix_patrol_alerts_shift_id_round_number"), table_name="patrol_alerts")
    op.drop_index(
        op.f("ix_patrol_alerts_shift_id_kind"),
        table_name="patrol_alerts",
        postgresql_where=sa.text("cleared_at IS NULL AND round_number IS NULL"),
    )
    op.drop_table("patrol_alerts")
    op.drop_index(op.f("ix_location_pings_shift_id_seen_at"), table_name="location_pings")
    op.drop_index(op.f("ix_location_pings_shift_id_at"), table_name="location_pings")
    op.drop_table("location_pings")
    op.drop_index(op.f("ix_incidents_site_id_occurred_at"), table_name="incidents")
    op.drop_index(op.f("ix_incidents_guard_id_occurred_at"), table_name="incidents")
    op.drop_table("incidents")
    op.drop_index(op.f("ix_emergency_responses_site_id_sent_at"), table_name="emergency_responses")
    op.drop_index(
        op.f("ix_emergency_responses_site_id"),
        table_name="emergency_responses",
        postgresql_where=sa.text("ack_at IS NULL"),
    )
    op.drop_index(op.f("ix_emergency_responses_shift_id"), table_name="emergency_responses")
    op.drop_table("emergency_responses")
    op.drop_index(
        op.f("ix_checkpoint_active_periods_checkpoint_id"), table_name="checkpoint_active_periods"
    )
    op.drop_table("checkpoint_active_periods")
    op.drop_table("verification_codes")
    op.drop_table("talk_channels")
    op.drop_index(op.f("ix_site_memberships_user_id"), table_name="site_memberships")
    op.drop_index(
        op.f("ix_site_memberships_site_id_user_id"),
        table_name="site_memberships",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("site_memberships")
    op.drop_index(op.f("ix_shifts_site_id_started_at"), table_name="shifts")
    op.drop_index(
        op.f("ix_shifts_site_id"),
        table_name="shifts",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_shifts_guard_id_started_at"), table_name="shifts")
    op.drop_index(
        op.f("ix_shifts_guard_id"),
        table_name="shifts",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("shifts")
    op.drop_index(op.f("ix_deletion_requests_user_id_requested_at"), table_name="deletion_requests")
    op.drop_index(
        op.f("ix_deletion_requests_user_id"),
        table_name="deletion_requests",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_checkpoints_site_id"), table_name="checkpoints")
    op.drop_table("checkpoints")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_invited_by_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("sites")
    op.drop_table("attempt_counters")
