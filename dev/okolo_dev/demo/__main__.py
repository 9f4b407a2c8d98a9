"""Run `python -m okolo_dev.demo` on a migrated database. It needs no API or worker."""

from okolo.app import create_app
from okolo_dev.demo.loader import load_demo_town

if __name__ == "__main__":
    with create_app().app_context():
        is_loaded = load_demo_town()
    print("The demo town is loaded and published." if is_loaded else "A town already exists.")
