"""The town, its places, audio stops, news and events."""
