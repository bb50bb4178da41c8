"""Accounts, sessions, reset codes and throttling."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("role", sa.Enum("buyer", "admin", name="user_role"), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("business_name", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("delivery_address", sa.String(), nullable=False),
        sa.Column("tax_id", sa.String(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.String()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("deleted_at IS NULL OR NOT active", name="deleted_user_is_inactive"),
        sa.CheckConstraint("email !~ '[A-Z]'", name="email_is_lowercase"),
    )
    op.create_index(
        "ix_users_email", "users", ["email"], unique=True, postgresql_where="deleted_at IS NULL"
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("device_name", sa.String(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("code_digest", sa.String(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "throttled_attempts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "kind", sa.Enum("password", "reset_request", name="attempt_kind"), nullable=False
        ),
        sa.Column("subject_digest", sa.String(), nullable=False, index=True),
        sa.Column("client_digest", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("throttled_attempts", "password_reset_codes", "auth_sessions", "users"):
        op.drop_table(table_name)
    op.execute("DROP TYPE attempt_kind, user_role")
