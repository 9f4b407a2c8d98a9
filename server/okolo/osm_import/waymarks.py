"""The colour of a trail, from the waymark of its route."""

import re
from collections.abc import Mapping

# White is absent: a white line is invisible on the light map.
WAYMARK_COLOURS = {
    "red": "#DC2626",
    "blue": "#2563EB",
    "green": "#16A34A",
    "yellow": "#EAB308",
    "orange": "#EA580C",
    "purple": "#7C3AED",
    "brown": "#92400E",
    "black": "#1F2937",
    "gray": "#6B7280",
}
DEFAULT_COLOUR = "#A21CAF"
HEX_COLOUR_PATTERN = re.compile(r"#[0-9A-F]{6}")


def find_waymark_colour(tags: Mapping[str, str]) -> str:
    """Return the first usable colour in `osmc:symbol` ("red:white:red_bar"), then in `colour`."""
    colour = tags.get("colour", "")
    for word in re.findall(r"[a-z]+", f"{tags.get('osmc:symbol', '')} {colour}".lower()):
        if word in WAYMARK_COLOURS:
            return WAYMARK_COLOURS[word]
    is_usable = HEX_COLOUR_PATTERN.fullmatch(colour.upper()) and colour.upper() != "#FFFFFF"
    return colour.upper() if is_usable else DEFAULT_COLOUR
