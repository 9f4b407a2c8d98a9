"""The public API, feeds and pages for the town's website."""
