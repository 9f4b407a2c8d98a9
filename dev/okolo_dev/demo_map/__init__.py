"""Generates the demo town's OpenStreetMap extract and trail geometry from dev/demo-town/map."""
