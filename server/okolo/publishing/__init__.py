"""Content packages, versions and the feed."""
