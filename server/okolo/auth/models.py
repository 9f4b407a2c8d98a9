import enum

from sqlalchemy.orm import Mapped, mapped_column

from okolo.database import EditableRecord


class Role(enum.StrEnum):
    EDITOR = "editor"
    ADMIN = "admin"


class Editor(EditableRecord):
    __tablename__ = "editor"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.EDITOR)
    is_active: Mapped[bool] = mapped_column(default=True)
    # None until the invitation is accepted.
    password_hash: Mapped[str | None]
    # Every token and link carries this number, so incrementing it revokes them all.
    token_version: Mapped[int] = mapped_column(default=1)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
