"""Phone numbers and web addresses, as editors type and paste them."""

import re
from typing import Any

from marshmallow import ValidationError, fields, validate

from okolo.inputs import Text, limit_length, remove_invisible_characters

MAX_PHONE_LENGTH = 100
MAX_URL_LENGTH = 2_000
MIN_PHONE_DIGIT_COUNT = 3
PHONE_NUMBER_PATTERN = re.compile(r"\+?[0-9(][0-9\s()./-]*")
BRACKETED_COUNTRY_CODE_PATTERN = re.compile(r"\((\+[0-9]+)\)")
DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
URL_PATTERN = re.compile(r"(?:(?P<scheme>[A-Za-z]+)://)?(?P<authority>[^/?#]*)(?P<path>.*)", re.S)


def extract_dial_string(phone: str) -> str:
    """Return the first number in `phone`, without separators, extension or `(0)` trunk prefix."""
    match = PHONE_NUMBER_PATTERN.search(phone.replace("(0)", ""))
    return re.sub(r"[^0-9+]", "", match[0]) if match else ""


class PhoneNumber(fields.Field[str | None]):
    """Loads text that holds a phone number, such as `75 123 45 67 wew. 12`, and '' as None."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        phone = _load_line(value, MAX_PHONE_LENGTH)
        phone = BRACKETED_COUNTRY_CODE_PATTERN.sub(r"\1", DASH_PATTERN.sub("-", phone))
        if phone and len(extract_dial_string(phone).lstrip("+")) < MIN_PHONE_DIGIT_COUNT:
            raise ValidationError("invalid_phone")
        return phone or None


class WebAddress(fields.Field[str | None]):
    """Loads an http or https URL, an address without a scheme as https, and '' as None."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        address = _load_line(value, MAX_URL_LENGTH)
        if not address:
            return None
        match = URL_PATTERN.fullmatch(address)
        # With the added scheme, `mailto:anna@example.org` would pass as a URL with credentials.
        if match is None or "@" in match["authority"]:
            raise ValidationError("invalid_url")
        url = f"{(match['scheme'] or 'https').lower()}://{match['authority']}{match['path']}"
        return validate.URL(schemes={"http", "https"}, error="invalid_url")(url)


def _load_line(value: object, max_length: int) -> str:
    text = Text(validate=limit_length(max_length)).deserialize(value)
    return " ".join(remove_invisible_characters(text).split())
