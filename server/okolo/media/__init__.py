"""Content-addressed assets and the encoding of uploads."""
