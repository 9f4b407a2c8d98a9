"""Push notices and device tokens."""
