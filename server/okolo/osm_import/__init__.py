"""Place and trail proposals from the base map's extract."""
