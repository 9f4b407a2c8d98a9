# The server's fixtures: an application on a temporary database.
pytest_plugins = ["tests.conftest"]
