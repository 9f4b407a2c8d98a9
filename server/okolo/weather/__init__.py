"""The town's weather forecast."""
