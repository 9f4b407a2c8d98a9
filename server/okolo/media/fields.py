"""Fields that convert between assets and their URLs."""

from typing import Any

from flask import current_app
from marshmallow import ValidationError, fields

from okolo.extensions import db
from okolo.inputs import clean_text
from okolo.media.models import Asset, AssetKind


def get_asset_url(asset_name: str) -> str:
    return f"{current_app.config['ASSET_BASE_URL']}/{asset_name}"


class AssetUrl(fields.String):
    """Dumps an asset name as its URL. None and '' stay as they are."""

    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return get_asset_url(value) if value else value


class UploadedAsset(fields.Field[Asset | None]):
    """Loads a URL that `POST /media` returned as its asset of `kind`, and '' as None."""

    def __init__(self, kind: AssetKind, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.kind = kind

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Asset | None:
        if not isinstance(value, str):
            raise ValidationError("invalid")
        if value == "":
            return None
        asset = db.session.get(Asset, clean_text(value).rpartition("/")[2])
        if asset is None or asset.kind is not self.kind:
            raise ValidationError("unknown_asset")
        return asset
