"""Joins a track to the trail network.

The nearby network and the track are resampled into vertices a few metres apart (`graph`).
The track is matched onto those vertices, adding its own where no segment runs (`matching`).
The resulting walk is cut into segments at its junctions (`plan`).
"""
