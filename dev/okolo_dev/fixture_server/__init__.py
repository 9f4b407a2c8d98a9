"""A stand-in for the API that serves one fixture package and needs no database."""
