"""Loads the demo town into an empty installation."""
