"""Celery's entry point: `celery -A okolo.worker worker` and `celery -A okolo.worker beat`."""

from okolo.app import create_app
from okolo.extensions import celery

__all__ = ["celery"]

create_app()
