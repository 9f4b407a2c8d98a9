"""Insert the town row and the categories, and enable accent-insensitive search"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB, insert

revision = "0002"
down_revision = "0001"

LANGUAGES = ("pl", "de", "en", "cs")
CATEGORIES = (
    ("monument", "landmark", ("Zabytki", "Denkmäler", "Monuments", "Památky")),
    ("food", "utensils", ("Jedzenie", "Essen", "Food", "Jídlo")),
    ("culture", "drama", ("Kultura", "Kultur", "Culture", "Kultura")),
    ("accommodation", "bed-double", ("Noclegi", "Unterkünfte", "Accommodation", "Ubytování")),
    ("nature", "trees", ("Przyroda", "Natur", "Nature", "Příroda")),
    ("other", "info", ("Inne", "Sonstiges", "Other", "Ostatní")),
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute(
        """
        INSERT INTO town (id, name, time_zone, revision, updated_at)
        VALUES (1, '{"pl": "", "de": "", "en": "", "cs": ""}', 'Europe/Warsaw', 1, now())
        ON CONFLICT DO NOTHING
        """
    )
    category = sa.table(
        "category",
        sa.column("id"),
        sa.column("name", JSONB),
        sa.column("icon"),
        sa.column("sort_order"),
    )
    rows = [
        {
            "id": key,
            "name": dict(zip(LANGUAGES, names, strict=True)),
            "icon": icon,
            "sort_order": index,
        }
        for index, (key, icon, names) in enumerate(CATEGORIES)
    ]
    op.execute(insert(category).values(rows).on_conflict_do_nothing())


def downgrade() -> None:
    # The rows stay: places refer to the categories, and an admin has edited the town.
    op.execute("DROP EXTENSION unaccent")
