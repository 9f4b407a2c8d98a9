"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "asset",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo",
                "thumbnail",
                "audio",
                "tiles",
                "glyphs",
                "package",
                "data",
                name="assetkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("thumbnail_name", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thumbnail_name"], ["asset.name"], name=op.f("fk_asset_thumbnail_name")
        ),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_asset")),
    )
    op.create_index(op.f("ix_asset_thumbnail_name"), "asset", ["thumbnail_name"], unique=False)
    op.create_table(
        "category",
        sa.Column(
            "id",
            sa.Enum(
                "monument",
                "food",
                "culture",
                "accommodation",
                "nature",
                "other",
                name="categorykey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_category")),
    )
    op.create_table(
        "device",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device")),
    )
    op.create_table(
        "editor",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("editor", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editor")),
        sa.UniqueConstraint("email", name=op.f("uq_editor_email")),
    )
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "publish",
                "base_map",
                "osm_proposals",
                "push_delivery",
                name="jobkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "succeeded",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("asset_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job")),
    )
    op.create_table(
        "trail_node",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trail_node")),
    )
    op.create_table(
        "weather_snapshot",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=False),
        sa.Column(
            "condition_code",
            sa.Enum(
                "clear",
                "partly_cloudy",
                "cloudy",
                "fog",
                "drizzle",
                "rain",
                "snow",
                "thunderstorm",
                name="conditioncode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("wind_kmh", sa.Double(), nullable=False),
        sa.Column("forecast", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weather_snapshot")),
    )
    op.create_table(
        "base_map",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("tile_pack_name", sa.Text(), nullable=False),
        sa.Column("extract_name", sa.Text(), nullable=False),
        sa.Column(
            "bounds", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("built_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_base_map_single_row")),
        sa.ForeignKeyConstraint(
            ["extract_name"], ["asset.name"], name=op.f("fk_base_map_extract_name")
        ),
        sa.ForeignKeyConstraint(
            ["tile_pack_name"], ["asset.name"], name=op.f("fk_base_map_tile_pack_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_base_map")),
    )
    op.create_table(
        "news_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lead", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_name", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="status", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_name"], ["asset.name"], name=op.f("fk_news_item_image_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_item")),
    )
    op.create_table(
        "place",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category_id",
            sa.Enum(
                "monument",
                "food",
                "culture",
                "accommodation",
                "nature",
                "other",
                name="categorykey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("opening_notes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("osm_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="status", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["category.id"], name=op.f("fk_place_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place")),
        sa.UniqueConstraint("osm_id", name=op.f("uq_place_osm_id")),
    )
    op.create_table(
        "push_notice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "none", "place", "event", "news", name="targettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=False),
        sa.Column("delivery_job_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["delivery_job_id"],
            ["job.id"],
            name=op.f("fk_push_notice_delivery_job_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["sent_by"], ["editor.id"], name=op.f("fk_push_notice_sent_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_notice")),
        sa.UniqueConstraint("idempotency_key", name=op.f("uq_push_notice_idempotency_key")),
        sa.UniqueConstraint("sequence", name=op.f("uq_push_notice_sequence")),
    )
    op.create_table(
        "town",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "bounds", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("center_lat", sa.Double(), nullable=True),
        sa.Column("center_lon", sa.Double(), nullable=True),
        sa.Column("cover_photo_name", sa.Text(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_town_single_row")),
        sa.ForeignKeyConstraint(
            ["cover_photo_name"], ["asset.name"], name=op.f("fk_town_cover_photo_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_town")),
    )
    op.create_table(
        "trail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column(
            "difficulty",
            sa.Enum("easy", "medium", "hard", name="difficulty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("length_km", sa.Double(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("elevation_gain_m", sa.Integer(), nullable=False),
        sa.Column("is_duration_overridden", sa.Boolean(), nullable=False),
        sa.Column("is_elevation_gain_overridden", sa.Boolean(), nullable=False),
        sa.Column("segment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start_node_id", sa.Uuid(), nullable=True),
        sa.Column("place_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("osm_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="status", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["start_node_id"], ["trail_node.id"], name=op.f("fk_trail_start_node_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trail")),
        sa.UniqueConstraint("osm_id", name=op.f("uq_trail_osm_id")),
    )
    op.create_table(
        "trail_segment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_node_id", sa.Uuid(), nullable=False),
        sa.Column("to_node_id", sa.Uuid(), nullable=False),
        sa.Column("geometry", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("length_m", sa.Integer(), nullable=False),
        sa.Column(
            "elevations_m",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_node_id"], ["trail_node.id"], name=op.f("fk_trail_segment_from_node_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_node_id"], ["trail_node.id"], name=op.f("fk_trail_segment_to_node_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trail_segment")),
    )
    op.create_index(
        op.f("ix_trail_segment_from_node_id"), "trail_segment", ["from_node_id"], unique=False
    )
    op.create_index(
        op.f("ix_trail_segment_to_node_id"), "trail_segment", ["to_node_id"], unique=False
    )
    op.create_table(
        "audio_stop",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("transcript", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("trigger_radius_m", sa.Integer(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="status", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_audio_stop_place_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audio_stop")),
        sa.UniqueConstraint("place_id", name=op.f("uq_audio_stop_place_id")),
    )
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "festival",
                "music",
                "theatre",
                "exhibition",
                "market",
                "sport",
                "outdoors",
                "family",
                "other",
                name="eventcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue_text", sa.Text(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=True),
        sa.Column("image_name", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="status", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["image_name"], ["asset.name"], name=op.f("fk_event_image_name")),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_event_place_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    op.create_index(op.f("ix_event_place_id"), "event", ["place_id"], unique=False)
    op.create_table(
        "place_photo",
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("asset_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["asset_name"], ["asset.name"], name=op.f("fk_place_photo_asset_name")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_place_photo_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("place_id", "position", name=op.f("pk_place_photo")),
    )
    op.create_index(op.f("ix_place_photo_asset_name"), "place_photo", ["asset_name"], unique=False)
    op.create_table(
        "audio_recording",
        sa.Column("audio_stop_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("asset_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["asset_name"], ["asset.name"], name=op.f("fk_audio_recording_asset_name")
        ),
        sa.ForeignKeyConstraint(
            ["audio_stop_id"],
            ["audio_stop.id"],
            name=op.f("fk_audio_recording_audio_stop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("audio_stop_id", "language", name=op.f("pk_audio_recording")),
    )
    op.create_index(
        op.f("ix_audio_recording_asset_name"), "audio_recording", ["asset_name"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_audio_recording_asset_name"), table_name="audio_recording")
    op.drop_table("audio_recording")
    op.drop_index(op.f("ix_place_photo_asset_name"), table_name="place_photo")
    op.drop_table("place_photo")
    op.drop_index(op.f("ix_event_place_id"), table_name="event")
    op.drop_table("event")
    op.drop_table("audio_stop")
    op.drop_index(op.f("ix_trail_segment_to_node_id"), table_name="trail_segment")
    op.drop_index(op.f("ix_trail_segment_from_node_id"), table_name="trail_segment")
    op.drop_table("trail_segment")
    op.drop_table("trail")
    op.drop_table("town")
    op.drop_table("push_notice")
    op.drop_table("place")
    op.drop_table("news_item")
    op.drop_table("base_map")
    op.drop_table("weather_snapshot")
    op.drop_table("trail_node")
    op.drop_table("job")
    op.drop_table("editor")
    op.drop_table("device")
    op.drop_table("category")
    op.drop_index(op.f("ix_asset_thumbnail_name"), table_name="asset")
    op.drop_table("asset")
