"""Development tooling. The server never imports it."""
