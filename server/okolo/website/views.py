from flask_smorest import Blueprint

blueprint = Blueprint("website", __name__, description="The public API and pages for the town's website.")
