from flask_smorest import Blueprint

blueprint = Blueprint("osm_import", __name__, description="Import from OpenStreetMap.")
