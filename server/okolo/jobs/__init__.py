"""Background jobs whose status the console follows."""
