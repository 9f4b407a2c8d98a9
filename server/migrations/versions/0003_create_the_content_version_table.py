"""Create the content version table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "content_version",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("format_version", sa.Integer(), nullable=False),
        sa.Column("package_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("tile_pack_name", sa.Text(), nullable=False),
        sa.Column("tile_pack_bytes", sa.BigInteger(), nullable=False),
        sa.Column("map_bytes", sa.BigInteger(), nullable=False),
        sa.Column("photo_bytes", sa.BigInteger(), nullable=False),
        sa.Column("audio_bytes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("asset_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("inventory", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_content_version")),
        sa.UniqueConstraint("job_id", name=op.f("uq_content_version_job_id")),
    )


def downgrade() -> None:
    op.drop_table("content_version")
