"""Create the version, media, draft and receipt tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "bundle_versions",
        sa.Column("version", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("published_at", sa.String, nullable=False),
        sa.Column("checksum", sa.String, nullable=False),
        sa.Column("release_notes", sa.JSON, nullable=False),
        sa.Column("compressed_body", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "media_files",
        sa.Column("key", sa.String, primary_key=True),
        sa.Column("storage_id", sa.String, nullable=False),
        sa.Column("source_checksum", sa.String, nullable=False),
        sa.Column("content_type", sa.String, nullable=False),
        sa.Column("duration_seconds", sa.Double),
    )
    op.create_table(
        "drafts",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("saved_at", sa.String, nullable=False),
        sa.Column("media_keys", sa.JSON, nullable=False),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "pending_receipts",
        sa.Column(
            "version", sa.Integer, sa.ForeignKey("bundle_versions.version"), primary_key=True
        ),
        sa.Column("recipient", sa.String, primary_key=True),
    )
